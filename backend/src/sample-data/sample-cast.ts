import type { SamplePerson } from './sample-people';

/** Sample phones run from 01555000001. */
export const samplePerson = (
  number: number,
  name: string,
  gender: SamplePerson['gender'],
  role: SamplePerson['role'],
): SamplePerson => ({ phone: `01555${String(number).padStart(6, '0')}`, name, gender, role });

export const PASSENGER = samplePerson(1, 'سلمى عادل', 'female', 'rider');
export const DRIVER = samplePerson(2, 'أحمد مصطفى', 'male', 'driver');
export const APPLICANT = samplePerson(3, 'يوسف إبراهيم', 'male', 'applicant');

/** They have ridden with the sample drivers, and wait for trips that nobody has posted. */
export const REGULARS = [
  samplePerson(4, 'نور حسن', 'female', 'rider'),
  samplePerson(5, 'Mariam Nabil', 'female', 'rider'),
];

export const WANTED_RIDES = [
  { originPlaceId: 'cairo', destPlaceId: 'marsa-matrouh', daysAhead: 2, seats: 2 },
  { originPlaceId: 'tanta', destPlaceId: 'mansoura', daysAhead: 3, seats: 1 },
];

export const REVIEWS = [
  { stars: 5, comment: 'مواعيد مظبوطة وسواقة هادية. هكررها أكيد.' },
  { stars: 5, comment: 'On time, clean car and easy to find at the meeting point.' },
  { stars: 4, comment: 'رحلة مريحة، اتأخرنا عشر دقايق بس.' },
  { stars: 5, comment: 'العربية نضيفة والتكييف ممتاز.' },
  { stars: 4, comment: 'Careful driving. The boot was a little tight for my bag.' },
  { stars: 4, comment: 'كل حاجة زي ما هي مكتوبة في الإعلان.' },
  { stars: 5, comment: 'أريح وأوفر من الميكروباص بكتير.' },
];
