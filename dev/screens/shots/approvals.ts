import type {Phone, Shot} from '../Shot';
import {tellPhone} from '../tellPhone';

async function openItem(phone: Phone, subject: string): Promise<void> {
  await phone.go('Approvals');
  await phone.tap(subject);
}

/** The other shots need the order, so this phone alone is told that it was cancelled. */
async function cancelPhotographedOrder(phone: Phone): Promise<void> {
  const delivery = (await phone.rows('deliveries')).find(({status}) => status === 'photo_pending');
  const order = (await phone.rows('orders')).find(({id}) => id === delivery?.orderId);
  await tellPhone(phone, {
    changes: {orders: [{...order, status: 'cancelled', cancelReason: 'Ordered twice'}]},
  });
}

const steps: Record<string, Shot['open']> = {
  inbox: phone => phone.go('Approvals'),
  customer: phone => openItem(phone, 'Bridge Deli'),
  iou: phone => openItem(phone, 'Mill Street Liquor'),
  recovery: phone => openItem(phone, 'Beach Hut Snacks'),
  photo: phone => openItem(phone, 'Lock Lane Market'),
  async 'photo-cancelled'(phone) {
    await cancelPhotographedOrder(phone);
    await openItem(phone, 'Lock Lane Market');
  },
  async notices(phone) {
    await phone.go('Approvals');
    await phone.tap(phone.t('approvals.kinds.notices'));
  },
  async reject(phone) {
    await openItem(phone, 'Bridge Deli');
    await phone.tap(phone.t('approvals.reject'));
  },
  async offline(phone) {
    await phone.offline();
    await openItem(phone, 'Beach Hut Snacks');
  },
};

export const shots: Shot[] = [
  ...Object.entries(steps).map(([name, open]): Shot => ({name, role: 'manager', open})),
  {name: 'inbox-keeper', role: 'keeper', open: steps.inbox},
  {name: 'inbox-empty', role: 'newcomer', open: steps.inbox},
];
