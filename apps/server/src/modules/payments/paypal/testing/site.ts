import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Books } from './books';

/** Stands in for PayPal's script. A card that ends in 3220 meets a challenge. */
const script = `
const site = new URL(document.currentScript.src).origin;
const approve = (id, digits = '') =>
  fetch(site + '/approve/' + id + '?digits=' + digits, { method: 'POST' });
const challenge = () => new Promise(resolve => {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.innerHTML = '<form method="dialog"><p>Mock bank</p><button value="yes">Pass the challenge</button> <button>Close the challenge</button></form>';
  dialog.onclose = () => (dialog.remove(), resolve(dialog.returnValue === 'yes'));
  dialog.showModal();
});
window.paypal = {
  CardFields({ createVaultSetupToken, onApprove, onCancel }) {
    const inputs = [];
    const field = () => ({
      async render(box) {
        inputs.push(box.appendChild(document.createElement('input')));
        inputs.at(-1).style = 'display: block; box-sizing: border-box; width: 100%; height: 48px';
      },
    });
    return {
      NumberField: field, ExpiryField: field, CVVField: field,
      isEligible: () => true,
      getState: async () => ({ isFormValid: inputs.every(input => input.value) }),
      async submit() {
        const token = await createVaultSetupToken();
        const digits = inputs[0].value.slice(-4);
        if (digits === '3220' && !(await challenge())) return onCancel();
        await approve(token, digits);
        onApprove({ vaultSetupToken: token });
      },
    };
  },
  Applepay: () => ({
    config: async () => ({ isEligible: true, countryCode: 'FI', merchantCapabilities: ['supports3DS'], supportedNetworks: ['visa'] }),
    validateMerchant: async () => ({ merchantSession: {} }),
    confirmOrder: ({ orderId }) => approve(orderId),
  }),
};`;

/** What a payer's browser sees of the mock. */
export function createSite({ setups, orders }: Books) {
  const find = (id: string) => (setups.get(id) ?? orders.get(id))!;

  function approve(id: string, lastDigits = '1111') {
    const approvable = find(id);
    if (['CREATED', 'PAYER_ACTION_REQUIRED'].includes(approvable.status))
      approvable.status = 'APPROVED';
    approvable.lastDigits ??= lastDigits;
    return approvable;
  }

  const routes = new Hono()
    .get('/sdk/js', ({ body }) =>
      body(script, 200, { 'Content-Type': 'text/javascript' }),
    )
    .get('/approve/:id', ({ req, html }) =>
      html(
        `<form method="post"><p>Mock PayPal</p><button>Agree</button> <a href="${find(req.param('id')).cancelUrl}">Cancel and return</a></form>`,
      ),
    )
    .post('/approve/:id', cors(), ({ req, redirect, text }) => {
      const digits = req.query('digits');
      const { id, returnUrl } = approve(req.param('id'), digits || undefined);
      return digits === undefined
        ? redirect(`${returnUrl}&token=${id}`, 303)
        : text('');
    });
  return { routes, approve };
}
