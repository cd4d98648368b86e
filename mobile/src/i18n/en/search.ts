export const search = {
  picker: {
    choose: 'Choose a city',
    city: 'City or district',
    cityOrGovernorate: 'City, district or governorate',
    example: 'Type in Arabic or English',
    wholeGovernorate: 'Any town in the governorate',
    none: 'No place by that name',
    noneHint: 'Try another spelling, or the nearest town.',
  },
  notices: {},
} as const;
