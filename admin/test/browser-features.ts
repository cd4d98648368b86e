// What browsers have and jsdom lacks.
import { TextEncoder } from 'node:util';

Object.assign(globalThis, { TextEncoder });
URL.createObjectURL = () => 'blob:photo';
URL.revokeObjectURL = () => undefined;
Element.prototype.scrollIntoView = () => undefined;
HTMLDialogElement.prototype.showModal = function showModal() {
  this.open = true;
};
HTMLDialogElement.prototype.close = function close() {
  this.open = false;
};
