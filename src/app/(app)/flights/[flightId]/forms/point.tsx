export { PointForm as default } from '@/trip/forms/point-form';
