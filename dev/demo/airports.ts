export type Airport = { icao: string; iata?: string; name?: string; latitude?: number; longitude?: number };

const AIRPORTS: Airport[] = [
  { icao: 'BGSF', iata: 'SFJ', name: 'KANGERLUSSUAQ', latitude: 67.017, longitude: -50.689 },
  { icao: 'BIKF', iata: 'KEF', name: 'KEFLAVIK', latitude: 63.985, longitude: -22.606 },
  { icao: 'CYQX', iata: 'YQX', name: 'GANDER', latitude: 48.937, longitude: -54.568 },
  { icao: 'CYYR', iata: 'YYR', name: 'GOOSE BAY', latitude: 53.319, longitude: -60.426 },
  { icao: 'EGPD', iata: 'ABZ', name: 'ABERDEEN', latitude: 57.202, longitude: -2.198 },
  { icao: 'EGPF', iata: 'GLA', name: 'GLASGOW', latitude: 55.872, longitude: -4.433 },
  { icao: 'EGPH', iata: 'EDI', name: 'EDINBURGH', latitude: 55.95, longitude: -3.373 },
  { icao: 'EGNT', iata: 'NCL', name: 'NEWCASTLE', latitude: 55.038, longitude: -1.69 },
  { icao: 'EKCH', iata: 'CPH', name: 'COPENHAGEN', latitude: 55.618, longitude: 12.656 },
  { icao: 'ENGM', iata: 'OSL', name: 'OSLO GARDERMOEN', latitude: 60.203, longitude: 11.084 },
  { icao: 'ENTO', iata: 'TRF', name: 'SANDEFJORD TORP', latitude: 59.187, longitude: 10.259 },
  { icao: 'ENZV', iata: 'SVG', name: 'STAVANGER', latitude: 58.877, longitude: 5.638 },
  { icao: 'ESGG', iata: 'GOT', name: 'GOTHENBURG', latitude: 57.66, longitude: 12.291 },
  { icao: 'ESMS', iata: 'MMX', name: 'MALMO', latitude: 55.548, longitude: 13.353 },
  { icao: 'KBDL', iata: 'BDL', name: 'HARTFORD BRADLEY', latitude: 41.939, longitude: -72.683 },
  { icao: 'KBOS', iata: 'BOS', name: 'BOSTON LOGAN', latitude: 42.363, longitude: -71.006 },
  { icao: 'KJFK', iata: 'JFK', name: 'NEW YORK KENNEDY', latitude: 40.64, longitude: -73.779 },
  { icao: 'LEZL', iata: 'SVQ', name: 'SEVILLE', latitude: 37.418, longitude: -5.899 },
  { icao: 'LPFR', iata: 'FAO', name: 'FARO', latitude: 37.014, longitude: -7.966 },
];

// A code that is not listed gives an airport with no name and no position.
export function airportOf(airport: string | Airport): Airport {
  const given = typeof airport === 'string' ? { icao: airport } : airport;
  return { ...AIRPORTS.find(({ icao }) => icao === given.icao), ...given };
}
