import { quotedIdOf } from '@/core/aviation/notices/ids';

import {
  airport,
  areaBulletin,
  areaWeatherXml,
  contentOf,
  edited,
  observation,
  paragraphs,
  weatherXml,
} from '../../../support/arinc-documents';

describe('airport weather', () => {
  test('a METAR in several paragraphs is joined under a standard heading', () => {
    const xml = weatherXml(observation('LPFR', 'SA 150850 27008KT 4000 BR', 'BKN006 12/11 Q1018='));
    expect(contentOf(xml).weather).toMatchObject([
      {
        raw: 'METAR LPFR 150850Z 27008KT 4000 BR BKN006 12/11 Q1018',
        obsTimeUtc: '2027-01-15T08:50:00.000Z',
        ceilingFt: 600,
      },
    ]);
  });

  test("the text beats the producer's decoded values", () => {
    const decoded =
      '<ObservationDetails><PrevailingVisibility><Value unit="m">9999</Value></PrevailingVisibility></ObservationDetails>';
    const bulletin = edited(observation('LPFR', '27008KT 0600 FG VV001'), [
      '<ObservationText>',
      `${decoded}$&`,
    ]);
    expect(contentOf(weatherXml(bulletin)).weather).toMatchObject([{ visibilityM: 600 }]);
  });

  test('a TAF that starts with its wind gets its validity from the bulletin', () => {
    const times =
      'forecastTime="2027-01-15T05:00:00" forecastStartTime="2027-01-15T06:00:00" forecastEndTime="2027-01-16T06:00:00"';
    const forecast = `<Forecast ${times}>${paragraphs('ForecastText', '27008KT CAVOK=')}</Forecast>`;
    expect(
      contentOf(weatherXml(`<WeatherBulletin>${airport('LPFR')}${forecast}</WeatherBulletin>`)).weather,
    ).toMatchObject([{ type: 'TAF', raw: 'TAF LPFR 150500Z 1506/1606 27008KT CAVOK' }]);
  });

  test('a report with an unreadable time is named, and the others still go in', () => {
    const damaged = edited(observation('LEZL', 'CAVOK'), ['2027-01-15T08:50:00', 'today']);
    expect(contentOf(weatherXml(damaged, observation('LPFR', 'CAVOK')))).toMatchObject({
      weather: [{ icao: 'LPFR' }],
      problems: ['METAR LEZL: "today" is not a date and time.'],
    });
  });

  test('an airfield with no report is listed as skipped', () => {
    expect(contentOf(weatherXml(`<WeatherBulletin>${airport('LEZL')}</WeatherBulletin>`)).skipped).toEqual([
      'Weather bulletin for LEZL: it holds no METAR or TAF',
    ]);
  });
});

describe('area weather', () => {
  const STANDARD = 'LPPC SIGMET 2 VALID 150800/151200 LPPT- LPPC LISBON FIR SEV TURB FCST FL300/380 STNR NC=';
  const areaContentOf = (...bulletin: Parameters<typeof areaBulletin>) =>
    contentOf(areaWeatherXml(areaBulletin(...bulletin)));

  test('a SIGMET reaches each of its FIRs with the times of the bulletin', () => {
    const times = { validFrom: '2027-01-15T08:00:00.000Z', validTo: '2027-01-15T12:00:00.000Z' };
    expect(areaContentOf('SEV TURB FCST FL300/380', ['LPPC', 'LECM']).sigmets).toMatchObject([
      { fir: 'LPPC', hazard: 'Severe turbulence', ...times },
      { fir: 'LECM', hazard: 'Severe turbulence', ...times },
    ]);
  });

  test('the same SIGMET has one id in XML and in a text feed', () => {
    expect(areaContentOf(STANDARD, []).sigmets).toMatchObject([{ id: contentOf(STANDARD).sigmets[0].id }]);
  });

  test('a cancellation withdraws its SIGMET', () => {
    const cancellation =
      'LPPC SIGMET 3 VALID 150900/151200 LPPT- LPPC LISBON FIR CNL SIGMET 2 150800/151200=';
    expect(areaContentOf(cancellation, ['LPPC'])).toMatchObject({
      sigmets: [],
      withdrawals: [{ targetId: quotedIdOf(areaContentOf(STANDARD, ['LPPC']).sigmets[0].id) }],
    });
  });

  test('a SIGMET with no FIR is a problem', () => {
    expect(areaContentOf('SEV ICE', []).problems).toEqual(['Area bulletin 1: it names no FIR']);
  });

  test('an AIRMET is listed as skipped', () => {
    expect(areaContentOf('MOD ICE', ['LPPC'], 'AIRMET').skipped).toEqual([
      'Area bulletin 1: AIRMET is not a SIGMET',
    ]);
  });
});
