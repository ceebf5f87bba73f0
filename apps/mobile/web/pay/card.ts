import { add, finish, loadPayPal, param, texts } from './page';

/** The fields are PayPal's own frames, so the number never reaches this page or our server. */
export async function saveCard(): Promise<void> {
  add('h1', { textContent: texts.add.card });
  const fields = (await loadPayPal('card-fields'))?.CardFields?.({
    createVaultSetupToken: async () => param('token'),
    onApprove: finish,
    onCancel: () => offerAgain(''),
    onError: () => offerAgain(texts.page.failed),
  });
  if (!fields?.isEligible()) throw new Error('Cards are not enabled');

  const rendering = [
    fields.NumberField({ placeholder: '' }),
    fields.ExpiryField({}),
    fields.CVVField({ placeholder: '' }),
  ].map((field, index) => {
    const { number, expiry, cvv } = texts.page;
    const label = [number, expiry, cvv][index];
    return field.render(
      add('div', { role: 'group', ariaLabel: label, textContent: label }),
    );
  });
  add('p', { textContent: texts.page.terms });
  const alert = add('p', { role: 'alert' });
  const save = add('button', {
    className: 'primary',
    textContent: texts.page.save,
    async onclick() {
      save.disabled = true;
      alert.textContent = '';
      const { isFormValid } = await fields.getState();
      if (!isFormValid) return offerAgain(texts.page.checkCard);
      await fields.submit().catch(() => offerAgain(texts.page.failed));
    },
  });

  function offerAgain(why: string): void {
    alert.textContent = why;
    save.disabled = false;
  }
  await Promise.all(rendering);
}
