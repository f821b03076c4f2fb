import { escape, round } from 'es-toolkit';

import { airportOf, type Airport } from './airports';
import type { PlanSpec } from './plan-spec';

const UNITS_IN_KG = { kg: 1, lb: 2.20462262185 };

export function massXml(kg: number, { unit }: PlanSpec): string {
  return `<Value unit="${unit}">${round(kg * UNITS_IN_KG[unit], 1)}</Value>`;
}

export function weightXml(name: string, kg: number, spec: PlanSpec, more: string = ''): string {
  return `<${name}><EstimatedWeight>${massXml(kg, spec)}</EstimatedWeight>${more}</${name}>`;
}

export function timeXml(name: string, value: string): string {
  return `<${name}><EstimatedTime><Value>${value}</Value></EstimatedTime></${name}>`;
}

export function durationXml(minutes: number): string {
  return `<Duration><Value>PT${minutes}M</Value></Duration>`;
}

export function airportXml(tag: string, airport: string | Airport, airportFunction: string): string {
  const { icao, iata = '', name = '' } = airportOf(airport);
  const codes = `<AirportICAOCode>${icao}</AirportICAOCode><AirportIATACode>${iata}</AirportIATACode>`;
  return `<${tag} airportFunction="${airportFunction}" airportName="${escape(name)}">${codes}</${tag}>`;
}

// valueXml('A/B', 3, 'kt') -> <A><B><Value unit="kt">3</Value></B></A>
export function valueXml(path: string, value: number | string, unit: string = ''): string {
  return path
    .split('/')
    .reduceRight((inner, name) => `<${name}>${inner}</${name}>`, `<Value unit="${unit}">${value}</Value>`);
}

export function coordinatesXml({ latitude, longitude }: Pick<Airport, 'latitude' | 'longitude'>): string {
  const arcSeconds = (degrees?: number): number | '' => (degrees === undefined ? '' : round(degrees * 3600));
  return `<Coordinates latitude="${arcSeconds(latitude)}" longitude="${arcSeconds(longitude)}"/>`;
}
