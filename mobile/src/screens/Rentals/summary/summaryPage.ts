import type { RentalView } from '@intercity/api-client';
import type { Piastres } from '@intercity/domain/money';
import { inspectionsOf } from '@intercity/domain/rental-inspections';
import { type InspectionStage, RENTAL_ROLES, type RentalRole } from '@intercity/domain/rentals';
import { currentDirection, currentLanguage, inLanguage, t } from '../../../i18n';
import { carName } from '../../../i18n/carText';
import { formatName, isolated, leftToRight } from '../../../i18n/format';
import type { Line } from '../../../i18n/lines';
import {
  claimLines,
  inspectionLines,
  licenceText,
  planLines,
  receiptLines,
  usageLines,
  whereaboutsLines,
} from '../../../i18n/rentalLines';

export interface Summary {
  rental: RentalView;
  /** Who prints it. */
  role: RentalRole;
  laterRefund: Piastres;
}

export interface PrintedPhotos {
  stage: InspectionStage;
  sources: string[];
}

const STYLE = `
  @page { size: A4; margin: 14mm }
  body { margin: 0; font: 10pt/1.5 Cairo, system-ui, sans-serif }
  section { display: flex; gap: 10mm; break-inside: avoid }
  section > div { flex: 1; min-width: 0 }
  h1 { margin: 0; font-size: 17pt }
  h2 { margin: 4mm 0 1mm; font-size: 11pt; border-bottom: 1pt solid }
  dl { display: flex; justify-content: space-between; gap: 4mm; margin: 0; border-bottom: 0.5pt solid gainsboro }
  dt { color: dimgray }
  dd { margin: 0; font-weight: 600; overflow-wrap: anywhere }
  p { margin: 1mm 0 }
  figure { margin: 0; break-inside: avoid }
  img { height: 32mm; margin: 1mm }`;

const escaped = (text: string): string =>
  text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const tag = (name: string, text: string): string => `<${name}>${escaped(text)}</${name}>`;

/** English on the left and Arabic on the right, as on an Egyptian contract. */
function inBothLanguages(write: () => string): string {
  const column = (): string =>
    `<div lang="${currentLanguage()}" dir="${currentDirection()}">${write()}</div>`;
  return `<section>${inLanguage('en', column)}${inLanguage('ar', column)}</section>`;
}

const table = (title: string, lines: Line[]): string =>
  tag('h2', title) +
  lines.map(({ label, value }) => `<dl>${tag('dt', label)}${tag('dd', value)}</dl>`).join('');

function agreementLines(rental: RentalView): Line[] {
  return [
    ...RENTAL_ROLES.map((role) => ({
      label: t(`rentals.roles.${role}`),
      value: isolated(formatName(rental[role])),
    })),
    { label: t('rentals.summary.licence'), value: licenceText(rental) },
    { label: t('rentals.mine.car'), value: carName(rental.car) },
    ...whereaboutsLines(rental),
    {
      label: t('rentals.summary.dates'),
      value: leftToRight(`${rental.startDate} – ${rental.endDate}`),
    },
    ...planLines(rental),
  ];
}

const gallery = ({ stage, sources }: PrintedPhotos): string => `<figure>
  ${inBothLanguages(() => tag('h2', t(`rentals.stages.${stage}.photos`)))}
  ${sources.map((source) => `<img alt="" src="${escaped(source)}">`).join('')}</figure>`;

/** The agreed terms and the recorded condition, as a page to print or save. */
export function summaryPage(
  { rental, role, laterRefund }: Summary,
  photos: PrintedPhotos[],
): string {
  const { id, claim } = rental;
  // Until it ends, both sides print the same agreement. Afterwards each has their own receipt.
  const side = rental.endedAt ? role : 'renter';
  const parts = [
    () =>
      tag('h1', t('rentals.summary.title')) +
      tag('p', `${t('common.appName')} · ${leftToRight(id)}`),
    () => table(t('rentals.summary.agreement'), agreementLines(rental)),
    () => table(t('rentals.receipt'), receiptLines(rental, side, laterRefund)),
    () => tag('h2', t('rentals.summary.rules')) + tag('p', t('rentals.summary.rulesText')),
    ...inspectionsOf(rental).map(
      ({ stage, inspection }) =>
        () =>
          table(
            `${t(`rentals.stages.${stage}.name`)} · ${t(`rentals.condition.statuses.${inspection.status}`)}`,
            [...inspectionLines(inspection), ...(stage === 'return' ? usageLines(rental) : [])],
          ),
    ),
    ...(claim ? [() => table(t('rentals.claim.title'), claimLines(claim))] : []),
  ];
  return `<!doctype html><html><head><meta charset="utf-8">
    ${tag('title', t('rentals.summary.title'))}<style>${STYLE}</style></head>
    <body>${[...parts.map(inBothLanguages), ...photos.map(gallery)].join('')}</body></html>`;
}
