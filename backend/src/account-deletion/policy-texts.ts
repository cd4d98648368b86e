import { DAY } from '@intercity/domain/durations';
import { POSITIONS_KEPT_FOR } from '@intercity/domain/tracking';
import type { PageLanguage } from '../http/pages';

export interface Policy {
  title: string;
  sections: { heading: string; points: string[]; isOrdered?: boolean }[];
  /** Comes before the support address, when one is set. */
  contact: string;
}

const positionDays = POSITIONS_KEPT_FOR / DAY;

export const PRIVACY: Record<PageLanguage, Policy> = {
  en: {
    title: 'Privacy at Intercity',
    sections: [
      {
        heading: 'What we keep, and why',
        points: [
          'Your mobile number, to sign you in. Your name, and your photo and e-mail if you give them.',
          'Photos of your ID, face and licences, and the gender on your ID, to verify you and to run women-only trips.',
          'Your vehicles, trips, bookings, rentals, requests, messages, ratings and reports.',
          'Your payments, and the account or wallet number that you withdraw to.',
          `A driver’s position while a trip is under way, and yours if you press SOS. Positions are deleted ${positionDays} days after the trip, unless a report about it is open.`,
          'A random identifier of your sign-in, for notifications.',
        ],
      },
      {
        heading: 'Who sees it',
        points: [
          'Other users see your name, photo, ratings and verification badge. They never see your number, e-mail, documents or wallet.',
          'A plate and a handover address are shown only after a booking is accepted.',
          'Anyone with a shared trip link sees the car, its position and the driver’s first name, until the link ends.',
          'Our team sees what it needs to review documents, payments and reports. Every view of a document, a chat or a car’s position is recorded.',
          'A message belongs to whoever wrote it. Deleting your account erases yours, but what others wrote to you stays in their chats, even where it names you.',
          'The app has no advertising or analytics. We remove the location hidden in each photo that you upload.',
        ],
      },
    ],
    contact: 'For a copy of your data, or any question, write to',
  },
  ar: {
    title: 'الخصوصية في «بين المدن»',
    sections: [
      {
        heading: 'ما نحتفظ به، ولماذا',
        points: [
          'رقم موبايلك لتسجيل الدخول، واسمك، وصورتك وبريدك إن أضفتهما.',
          'صور بطاقتك ووجهك ورخصك، والنوع المسجّل في البطاقة، لتوثيق حسابك ولتنظيم رحلات السيدات.',
          'سياراتك ورحلاتك وحجوزاتك وإيجاراتك وطلباتك ورسائلك وتقييماتك وبلاغاتك.',
          'مدفوعاتك، ورقم الحساب أو المحفظة الذي تسحب إليه.',
          `موقع السائق أثناء الرحلة، وموقعك إذا ضغطت زر الطوارئ. نحذف المواقع بعد ${positionDays} يومًا من الرحلة، ما لم يكن هناك بلاغ مفتوح بشأنها.`,
          'معرّف عشوائي لتسجيل دخولك، من أجل الإشعارات.',
        ],
      },
      {
        heading: 'من يرى بياناتك',
        points: [
          'يرى المستخدمون اسمك وصورتك وتقييماتك وعلامة التوثيق، ولا يرون أبدًا رقمك أو بريدك أو مستنداتك أو محفظتك.',
          'لا يظهر رقم اللوحة وعنوان الاستلام إلا بعد قبول الحجز.',
          'من يصله رابط مشاركة الرحلة يرى السيارة وموقعها والاسم الأول للسائق، إلى أن ينتهي الرابط.',
          'يطّلع فريقنا على ما يحتاجه لمراجعة المستندات والمدفوعات والبلاغات، ونسجّل كل اطّلاع على مستند أو محادثة أو موقع سيارة.',
          'الرسالة ملك لمن كتبها. حذف حسابك يمحو رسائلك، أما ما كتبه لك الآخرون فيبقى في محادثاتهم حتى لو ذُكر فيه اسمك.',
          'لا إعلانات ولا أدوات تحليل في التطبيق، ونزيل بيانات الموقع المخفية في كل صورة ترفعها.',
        ],
      },
    ],
    contact: 'لطلب نسخة من بياناتك، أو لأي سؤال، راسلنا على',
  },
};

export const ACCOUNT_DELETION: Record<PageLanguage, Policy> = {
  en: {
    title: 'Deleting your Intercity account',
    sections: [
      {
        heading: 'How to do it',
        isOrdered: true,
        points: [
          'Sign in, in the app or in a browser, and open Profile, then Delete account.',
          'The screen lists anything that must end first: a trip, booking, rental, job, payment or report.',
          'Withdraw what is left in your wallet, with no minimum, or choose to give it up.',
          'Confirm. The account is deleted at once, or as soon as we have sent your money. This cannot be undone.',
          'Until we start sending it, you can choose “Keep my account” on the same screen. If you do, or the transfer fails, the money returns to your wallet and the account stays.',
        ],
      },
      {
        heading: 'What happens to your data',
        points: [
          'We remove your name, number, e-mail, photos, documents, plates, addresses, messages and payout details, and sign you out everywhere.',
          'We keep the record of payments without your name. People you travelled with keep their history, where you appear as “Deleted user”.',
          'Messages that other people wrote are their own words, so they stay in those people’s chats, even where they name you.',
          'If your account is suspended, we keep a coded fingerprint of your number, and not the number itself, so that a new account with it starts suspended too.',
        ],
      },
    ],
    contact: 'If you can no longer sign in, write to',
  },
  ar: {
    title: 'حذف حسابك في «بين المدن»',
    sections: [
      {
        heading: 'الخطوات',
        isOrdered: true,
        points: [
          'سجّل الدخول من التطبيق أو المتصفح، وافتح «حسابي» ثم «حذف الحساب».',
          'ستجد ما يجب أن ينتهي أولًا: رحلة أو حجز أو إيجار أو خدمة أو تحويل أو بلاغ.',
          'اسحب ما تبقّى في محفظتك بدون حد أدنى، أو اختر التنازل عنه.',
          'أكّد الحذف. يُحذف الحساب فورًا، أو بمجرد أن نحوّل لك رصيدك، ولا يمكن استرجاعه.',
          'يمكنك التراجع من الشاشة نفسها ما لم نبدأ التحويل. إذا تراجعت أو فشل التحويل، يعود المبلغ إلى محفظتك ويبقى حسابك.',
        ],
      },
      {
        heading: 'ماذا يحدث لبياناتك',
        points: [
          'نحذف اسمك ورقمك وبريدك وصورك ومستنداتك وأرقام لوحاتك وعناوينك ورسائلك وبيانات السحب، ونسجّل خروجك من كل الأجهزة.',
          'نحتفظ بسجل المدفوعات دون اسمك. يبقى سجل من سافروا معك كما هو، وتظهر فيه باسم «حساب محذوف».',
          'الرسائل التي كتبها غيرك تخص أصحابها، فتبقى في محادثاتهم حتى لو ذُكر فيها اسمك.',
          'إذا كان حسابك موقوفًا، نحتفظ ببصمة مشفّرة لرقمك لا بالرقم نفسه، ليبدأ أي حساب جديد به موقوفًا أيضًا.',
        ],
      },
    ],
    contact: 'إذا لم تعد تستطيع تسجيل الدخول، راسلنا على',
  },
};

export const DELETE_LINK: Record<PageLanguage, string> = {
  en: 'Delete my account',
  ar: 'احذف حسابي',
};
