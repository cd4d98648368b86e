import type { Arabic } from '@intercity/mobile/shared';
import type { team as english } from '../en/team';

export const team: Arabic<typeof english> = {
  add: 'إضافة مشغّل',
  name: 'الاسم',
  active: 'نشط',
  disabled: 'معطّل',
  disable: 'تعطيل',
  enable: 'تفعيل',
  passwordHint: '{{min}} حرفًا على الأقل.',
  changePassword: 'تغيير كلمة مروري',
  currentPassword: 'كلمة المرور الحالية',
  newPassword: 'كلمة المرور الجديدة',
  passwordChanged: 'تغيّرت كلمة المرور، وسجّلنا خروجك من الأجهزة الأخرى.',
};
