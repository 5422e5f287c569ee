import { PRODUCT_IDS } from '@/purchases/PurchaseService';

import { STORE_MODES, type FakePurchaseService } from '../billing/FakePurchaseService';
import { simulation, SIMULATION_OPTIONS } from './simulation';

/** Exposes the simulated conditions to scripts and, when the address has `?controls`, in a panel. */
export function installControls(store: FakePurchaseService): void {
  Object.assign(globalThis, { previewControls: { simulation, store } });
  if (!new URLSearchParams(location.search).has('controls')) return;

  const panel = createElement('details', { open: true });
  panel.style.cssText =
    'position:fixed;top:8px;right:8px;z-index:1;padding:8px;border:1px solid;border-radius:8px;background:white;font:13px/2 sans-serif';
  const controls = [
    createSelect('store', STORE_MODES, (mode) => Object.assign(store, { mode })),
    ...Object.entries(SIMULATION_OPTIONS).map(([name, values]) =>
      createSelect(name, values, (value) => Object.assign(simulation, { [name]: value })),
    ),
    createButton('Approve pending purchases', () => store.approvePendingPurchases()),
    createButton('End the weekly plan', () => store.setPlanExpiry(Date.now())),
    ...PRODUCT_IDS.map((id) => createButton(`Refund ${id}`, () => store.refundProduct(id))),
  ];
  panel.append(
    createElement('summary', { textContent: 'Simulate' }),
    ...controls.flatMap((control) => [control, createElement('br', {})]),
  );
  document.body.append(panel);
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, properties: object) {
  return Object.assign(document.createElement(tag), properties);
}

function createButton(textContent: string, onclick: () => unknown) {
  return createElement('button', { textContent, onclick });
}

function createSelect(name: string, values: readonly string[], onChange: (value: string) => void) {
  const select = createElement('select', { onchange: () => onChange(select.value) });
  select.append(...values.map((value) => new Option(`${name}: ${value}`, value)));
  return select;
}
