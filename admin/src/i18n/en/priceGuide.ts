export const priceGuide = {
  purpose:
    'These figures set the seat price that we suggest to drivers. Trips already posted keep their prices.',
  fuelPerLitre: 'Fuel (EGP a litre)',
  litresPer100Km: 'Consumption (litres per 100 km)',
  wearPerKm: 'Wear (EGP per km)',
  example:
    'Cairo to Alexandria costs {{cost, pounds}}. With three seats, we suggest {{price, pounds}} each.',
} as const;
