export { FuelTotalsForm as default } from '@/trip/forms/fuel-totals-form';
