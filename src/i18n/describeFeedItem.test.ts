import { NOTIFICATION_CATEGORY_BY_KIND, parseIndiaDateTime } from '@lamplight/domain';
import { createI18n } from './createI18n';
import { describeFeedItem } from './describeFeedItem';
import { createFormatters } from './formatters';

const NOW = parseIndiaDateTime('2027-01-11', '09:00');
const TOMORROW_EVENING = parseIndiaDateTime('2027-01-12', '19:00');

function describeItem(item, language: 'en' | 'hi' = 'en') {
  const { t } = createI18n(language);
  return describeFeedItem(
    t,
    createFormatters(t, language, () => NOW),
    { title: 'Shock', ...item },
  );
}

it.each(['en', 'hi'] as const)('has a distinct %s headline for every kind', language => {
  const kinds = Object.keys(NOTIFICATION_CATEGORY_BY_KIND);
  const headlines = kinds.map(kind => describeItem({ kind }, language).headline);
  expect(new Set(headlines).size).toBe(kinds.length);
  expect(headlines.join()).not.toContain('notifications.');
});

it("gives a class's time", () => {
  expect(describeItem({ kind: 'class_changed', eventAt: TOMORROW_EVENING }).detail).toBe(
    'Tomorrow, 7:00\u00a0pm',
  );
});

it('gives the number of classes in a series', () => {
  const item = { kind: 'class_scheduled', eventAt: TOMORROW_EVENING, count: 12 };
  expect(describeItem(item).detail).toBe('12 classes from tomorrow, 7:00\u00a0pm');
});

it('tells a parent the ward, amount and due date of an invoice', () => {
  const item = {
    kind: 'invoice_issued',
    wardName: 'Asha',
    amountPaise: 450000,
    eventAt: TOMORROW_EVENING,
  };
  expect(describeItem(item).detail).toBe('Asha · ₹4,500 · Due 12 Jan');
});

it("translates a doubt's subject", () => {
  expect(describeItem({ kind: 'doubt_answered', title: 'Other' }, 'hi').title).toBe('अन्य');
});
