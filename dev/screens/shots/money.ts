import type {Iou} from '@draybook/domain';
import {rowNamed} from '../rowNamed';
import type {Phone, Shot} from '../Shot';

async function fillPayment(phone: Phone): Promise<void> {
  await phone.go('PaymentForm', {
    initial: {customerId: (await rowNamed(phone, 'customers', 'Orchard Hotel')).id},
  });
  await phone.tap('SO-');
}

async function openIou(phone: Phone, status: Iou['status']): Promise<void> {
  const ious = await phone.rows('ious');
  await phone.go('Iou', {id: ious.find(iou => iou.status === status)?.id});
}

const steps: Record<string, Shot['open']> = {
  payments: phone => phone.go('Payments'),
  'payment-form': fillPayment,
  async 'receipt-offline'(phone) {
    await fillPayment(phone);
    await phone.offline();
    await phone.tap(phone.t('money.confirmPayment'));
  },
  receipt: async phone => phone.go('Payment', {id: (await phone.rows('payments')).at(-1)?.id}),
  ious: phone => phone.go('Ious'),
  async 'iou-form'(phone) {
    const customerId = (await rowNamed(phone, 'customers', 'Mill Street Liquor')).id;
    await phone.go('IouForm', {initial: {customerId, amountCents: 17_570}});
  },
  'iou-overdue': phone => openIou(phone, 'approved'),
  'iou-pending': phone => openIou(phone, 'submitted'),
};

async function voidPayment(phone: Phone): Promise<void> {
  await phone.go('Payments');
  await phone.tap('PAY-');
  await phone.tap(phone.t('shell.moreActions'));
  await phone.tap(phone.t('corrections.paymentVoid.title'));
  await phone.fill(phone.t('kit.reason'), 'Entered twice');
  await phone.offline();
  await phone.tap(phone.t('corrections.paymentVoid.confirm'));
}

export const shots: Shot[] = [
  ...Object.entries(steps).map(([name, open]): Shot => ({name, role: 'rep', open})),
  {name: 'receipt-void', role: 'manager', open: voidPayment},
  {name: 'payments-empty', role: 'newcomer', open: phone => phone.go('Payments')},
  {name: 'ious-empty', role: 'newcomer', open: phone => phone.go('Ious')},
];
