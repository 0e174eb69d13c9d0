import type {z} from 'zod';
import type {Role} from './accounts/member';
import {cashCommands} from './cash/commands';
import {catalogueCommands} from './catalogue/commands';
import type {Command} from './command';
import {customerCommands} from './customers/commands';
import {deliveryCommands} from './deliveries/commands';
import {emptiesCommands} from './empties/commands';
import {noticeCommands} from './notices/commands';
import {purchasingCommands} from './purchasing/commands';
import {salesCommands} from './sales/commands';
import {stockCommands} from './stock/commands';
import {vanCommands} from './vans/commands';

const everyArea = {
  ...catalogueCommands,
  ...purchasingCommands,
  ...stockCommands,
  ...customerCommands,
  ...salesCommands,
  ...cashCommands,
  ...deliveryCommands,
  ...vanCommands,
  ...emptiesCommands,
  ...noticeCommands,
};

/** A command's name in the outbox and on the wire. */
export type Entity = keyof typeof everyArea;

export type Payloads = {[Name in Entity]: z.output<(typeof everyArea)[Name]['schema']>};

export const commands: {[Name in Entity]: Command<Payloads[Name]>} = everyArea;

export const entities = Object.keys(commands) as Entity[];

export function may(role: Role, entity: Entity): boolean {
  return commands[entity].roles.includes(role);
}
