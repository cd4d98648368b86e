/** A car seen from the side: 900 long, facing right, with the road at zero and up negative. */
export interface Body {
  outline: string;
  windows: string;
  /** Where the doors meet, from back to front. */
  doorEdges: [number, number, number];
  /** The heights of the window sills and of the roof. */
  waist: number;
  roof: number;
  wheelRadius: number;
  axles: [number, number];
  /** Where the car ends at the back. */
  tail: number;
}

export const BODIES = {
  sedan: {
    outline: `M50-46Q6-50 6-110l8-70q2-16 40-18l76-4q100-82 230-84h90q80 2 200 84
      q150 8 218 42q30 16 28 68q0 44-36 46z`,
    windows: 'M178-202q85-66 187-68h80q70 2 168 72z',
    doorEdges: [245, 405, 622],
    waist: 200,
    roof: 286,
    wheelRadius: 68,
    axles: [185, 725],
    tail: 10,
  },
  hatchback: {
    outline: `M110-46Q68-50 68-110l8-74q24-64 70-98l-10-14q130-12 290-4q90 6 214 96
      q120 12 182 48q28 16 26 64q0 44-36 46z`,
    windows: 'M172-212q30-66 90-70q90-4 160 0q80 6 180 80z',
    doorEdges: [255, 410, 612],
    waist: 204,
    roof: 300,
    wheelRadius: 66,
    axles: [200, 705],
    tail: 72,
  },
  suv: {
    outline: `M56-62Q14-66 14-130l6-92q18-66 58-100l-12-16q190-14 400-4q70 4 176 100
      q160 8 220 34q32 14 32 90q0 56-38 58z`,
    windows: 'M104-254q26-66 76-68q150-6 280-2q58 4 144 82z',
    doorEdges: [240, 410, 618],
    waist: 244,
    roof: 342,
    wheelRadius: 80,
    axles: [185, 728],
    tail: 17,
  },
  van: {
    outline: `M40-50Q2-52 2-120v-120q4-90 24-122q10-16 50-16h490q60 0 170 132
      q90 22 134 56q28 22 28 90q0 48-36 50z`,
    windows: 'M44-250q4-70 18-94q6-8 24-8h474q46 0 136 110z',
    doorEdges: [260, 500, 700],
    waist: 244,
    roof: 378,
    wheelRadius: 70,
    axles: [180, 738],
    tail: 2,
  },
} satisfies Record<string, Body>;
