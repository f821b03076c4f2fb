type Place = { place: string; fir: string; notams: [qCode: string, text: string][] };

// The everyday notices among which the ones that matter have to be found.
export const STANDING_NOTAMS: Place[] = [
  {
    place: 'EGPH',
    fir: 'EGPX',
    notams: [
      ['QMXLC', 'TWY M CLSD BTN TWY A AND TWY L DUE WIP'],
      ['QMPLC', 'STANDS 14 AND 15 CLSD'],
      ['QOBCE', 'CRANE OPR 1.2NM SE OF ARP, 148FT AGL, LIT'],
      ['QFAHX', 'INCREASED BIRD ACTIVITY. GEESE CROSS RWY 24 APCH AT DAWN AND DUSK'],
      ['QNBAS', 'NDB EDN 341KHZ U/S'],
      ['QLXAS', 'TWY A CENTRE LINE LGT U/S BTN A8 AND A10'],
    ],
  },
  {
    place: 'ENGM',
    fir: 'ENOR',
    notams: [
      ['QOBCE', 'TWO CRANES ERECTED 900M W OF TWR, 210FT AGL, MARKED AND LIT'],
      ['QMXLC', 'TWY V CLSD BTN TWY N AND TWY P, USED FOR SNOW STORAGE'],
      ['QFILT', 'DEICING PAD B NORTH LIMITED TO CODE C ACFT. EXPECT DELAY UP TO 20 MIN'],
      ['QIUAS', 'ILS CAT III RWY 01L NOT AVBL. CAT II AVBL'],
      ['QMPLC', 'STANDS 171 TO 176 CLSD'],
      ['QLPAS', 'PAPI RWY 19R U/S'],
      ['QCAAS', 'GROUND EAST FREQ 121.905 U/S. USE 121.605'],
      ['QOLAS', 'OBST LGT ON MAST 3.4NM NE OF ARP U/S, 1240FT AMSL'],
      ['QMNXX', 'APRON MARKINGS MAY BE HIDDEN BY SNOW. FOLLOW-ME AVBL ON REQUEST'],
    ],
  },
  {
    place: 'ESGG',
    fir: 'ESAA',
    notams: [
      ['QLAAS', 'RWY 03 APCH LGT SEQUENCED FLASHERS U/S'],
      ['QMXLT', 'TWY F LIMITED TO MAX WINGSPAN 36M'],
      ['QNDAS', 'DME LAV CH93X U/S'],
    ],
  },
  {
    place: 'ENTO',
    fir: 'ENOR',
    notams: [
      ['QFFCG', 'RESCUE AND FIRE FIGHTING DOWNGRADED TO CAT 6. CAT 7 ON 30 MIN PN'],
      ['QMXLC', 'TWY Y CLSD'],
    ],
  },
  {
    place: 'EGPF',
    fir: 'EGPX',
    notams: [
      ['QIGAS', 'ILS GP RWY 05 U/S'],
      ['QOBCE', 'CRANE OPR 0.8NM N OF ARP, 165FT AGL, LIT'],
    ],
  },
  {
    place: 'EKCH',
    fir: 'EKDK',
    notams: [
      ['QMXLC', 'TWY B CLSD BTN B3 AND B4'],
      ['QPDCH', 'ALL SID RWY 22R: INITIAL CLIMB RESTRICTED TO 4000FT'],
    ],
  },
  {
    place: 'BIKF',
    fir: 'BIRD',
    notams: [['QMPLT', 'PARKING FOR DIVERTING CODE E ACFT LIMITED TO THREE STANDS']],
  },
  { place: 'CYYR', fir: 'CZQX', notams: [['QLEAS', 'RWY 16/34 EDGE LGT U/S']] },
  {
    place: 'EGPX',
    fir: 'EGPX',
    notams: [
      ['QRDCA', 'DANGER AREA EGD613B CENTRAL NORTH SEA ACTIVATED\nF) FL100 G) FL300'],
      ['QNMAS', 'VOR/DME SAB 112.50MHZ U/S'],
      ['QWULW', 'UAS OPR WI 2NM RADIUS OF 5624N 00252W\nF) SFC G) 900FT AMSL'],
    ],
  },
  {
    place: 'ENOR',
    fir: 'ENOR',
    notams: [
      ['QGWXX', 'GNSS SIGNAL MAY BE UNRELIABLE OVER SKAGERRAK. REPORT INTERFERENCE TO ATC'],
      ['QCAAS', 'SECTOR SOUTH FREQ 120.375 U/S. USE 124.775'],
      ['QOLAS', 'OBST LGT U/S ON 12 WIND TURBINES NEAR 5841N 00556E, 2150FT AMSL'],
    ],
  },
  {
    place: 'CZQX',
    fir: 'CZQX',
    notams: [['QCDAS', 'CPDLC LOGON MAY BE DELAYED DUE MAINT. MAINTAIN HF WATCH']],
  },
];
