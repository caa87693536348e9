import { invoiceFormSchema } from './schemas';

const FORM = {
  issueId: 'a',
  recipient: { type: 'batch', id: 'morning' },
  description: 'January tuition',
  amount: '₹4,500.50',
  dueAt: 0,
};

it('converts the typed amount to paise', () => {
  expect(invoiceFormSchema.parse(FORM).amountPaise).toBe(450_050);
});

it.each([
  [{ amount: ' ' }, 'required'],
  [{ amount: '45,50' }, 'amount_invalid'],
  [{ amount: '0.99' }, 'amount_out_of_range'],
  [{ amount: '10,00,000.01' }, 'amount_out_of_range'],
  [{ description: '' }, 'required'],
  [{ recipient: null }, 'recipient_required'],
])('reports %j as %s', (changes, errorCode) => {
  const { error } = invoiceFormSchema.safeParse({ ...FORM, ...changes });
  expect(error.issues[0].message).toBe(errorCode);
});
