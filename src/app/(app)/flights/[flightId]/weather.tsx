export { WeatherPage as default } from '@/briefing/weather/weather-page';
