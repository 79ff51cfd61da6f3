/** What a title block's caption says its cell holds. A `rival` is a code that could be taken for the sheet's number. */
export type Caption = 'number' | 'page' | 'title' | 'rival' | 'other';

const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`;

// Captions are compared in lower case, with accents, spaces and punctuation taken out.
const NUMBER = anyOf(
  'number nummer numero num nbr nro no nr n id ref reference code codigo номер',
);
const DRAWING = anyOf(`
  drawing dwg drg drwg plan document doc tekening tek zeichnungs? zeichn
  dessin plano desenho disegno elaborato ritnings? tegnings? rysunku rys
  piirustus vykresu чертежа?
`);
const SHEET = anyOf(`
  sheet sht page blad blatt feuille planche folio hoja lamina folha prancha
  tavola tav foglio ark arkusz лист
`);
const TITLE = anyOf(`
  title titel titre titulo titolo tytul tittel contents? subject installatie
  onderwerp onderdeel
  betreft benaming inhalt bezeichnung benennung intitule contenido assunto
  conteudo oggetto наименование
`);
const NAME = anyOf('name naam nom nombre nazwa description');
const RIVAL = anyOf(`
  proje[ck]t proj projet proyecto projeto progetto job contract commission
  werk order auftrags? affaire dossier obra file bestand building bldg site
  asset facility revision revisie rev wijziging index indice version versie
  size format formaat formato paper papier license permit изм формат
`);
const OTHER = anyOf(`
  issued? date datum fecha data scale schaal massstab maßstab echelle escala
  scala drawn checked approved designed get gec getekend gezeichnet client
  owner opdrachtgever bauherr phase fase status phone tel fax location address
  architect engineer consultants? дата масштаб
`);
const captionFor = (word: string) =>
  new RegExp(
    `^(?:${SHEET}|${DRAWING})?${word}(?:${NUMBER}|${TITLE}|${NAME}|${OTHER}|by)?$`,
  );

const CAPTIONS: readonly (readonly [Caption, RegExp])[] = [
  [
    'number',
    new RegExp(
      `^(?:(?:${DRAWING}|${SHEET})${NUMBER}|${NUMBER}(?:d[eoaiu]l?)?(?:${DRAWING}|${SHEET}))$`,
    ),
  ],
  ['page', new RegExp(`^(?:${SHEET}|drawing|dwg|tekening)$`)],
  [
    'title',
    new RegExp(
      `^(?:(?:${DRAWING}|${SHEET})(?:${TITLE}|${NAME})|${TITLE}|(?:${TITLE}|${NAME})(?:d[eoaiu]l?)?(?:${DRAWING}|${SHEET}))$`,
    ),
  ],
  ['rival', captionFor(RIVAL)],
  ['other', captionFor(OTHER)],
];

const unaccented = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

export function captionOf(text: string): Caption | null {
  if (text.length > 30 || /\d/.test(text)) {
    return null;
  }
  const letters = unaccented(text)
    .replace(/[#№]/g, 'no')
    .replace(/[\s.:;,°º_/-]/g, '');
  return CAPTIONS.find(([, pattern]) => pattern.test(letters))?.[0] ?? null;
}

const DRAWING_KINDS = new RegExp(
  `\\b${anyOf(`
    plans? elevations? sections? details? schedules? layouts? diagrams? cover
    framing foundations? floor roof basement level risers? isometrics? survey
    coupes? facades? etage niveau plantas? alzados? cortes? seccion fachadas?
    pianta prospett[oi] sezion[ei] rzut przekroj elewacja
  `)}\\b|${anyOf(`
    general.notes title.sheet plattegrond verdieping begane.grond doorsnede
    gevel aanzicht overzicht fundering vloer palenplan grundriss schnitt ansicht
    geschoss lageplan план разрез фасад
  `)}`,
);

/** It has a word for a kind of drawing, as most sheet titles do. */
export const namesADrawing = (text: string): boolean =>
  DRAWING_KINDS.test(unaccented(text));

const NOT_A_TITLE = new RegExp(
  `\\b${anyOf(`
    key.?plan not.for do.not copyright reserved shall these this www scale
    architects? engineers? inc llc ltd gmbh suite street avenue plan.north
    plan.check plan.review tel fax phone
  `)}\\b|[@©\\\\]|\\.(?:dwg|rvt|pdf|com)\\b`,
);

/** Firms, addresses and small print stand in title blocks too. */
export const isSmallPrint = (text: string): boolean =>
  NOT_A_TITLE.test(unaccented(text));
