/** Checks that either pass or fail, so each is answered No or Yes. */
export const weeklySafety = [
  {
    id: 'indoors',
    name: 'Indoors',
    items: [
      {
        id: 'weekly-indoors-exits',
        text: 'Exits open freely and escape routes are clear',
        guidance:
          'Walk each route. Check that the evacuation plan and the register are by the door.',
        maxScore: 1,
        critical: true,
      },
      {
        id: 'weekly-indoors-locked',
        text: 'Medicines, cleaners and sharp tools are locked away',
        guidance: 'Try each lock, and look under the sinks.',
        maxScore: 1,
        critical: true,
      },
      {
        id: 'weekly-indoors-fittings',
        text: 'Sockets, cords, windows and heaters are safe',
        guidance: 'Look for loose covers, hanging cords, missing window stops and hot surfaces.',
        maxScore: 1,
      },
      {
        id: 'weekly-indoors-toys',
        text: 'Furniture and toys are sound',
        guidance:
          'Tall shelves are fixed. Remove anything broken, and loose magnets or button batteries.',
        maxScore: 1,
      },
    ],
  },
  {
    id: 'outdoors',
    name: 'Outdoors',
    items: [
      {
        id: 'weekly-outdoors-gates',
        text: 'Gates and fences are secure',
        guidance: 'Each gate closes and latches by itself, and no gap lets a child through.',
        maxScore: 1,
        critical: true,
      },
      {
        id: 'weekly-outdoors-equipment',
        text: 'Play equipment is firm and undamaged',
        guidance: 'Shake and look: bolts, ropes, splinters, rust and the soft surface underneath.',
        maxScore: 1,
      },
      {
        id: 'weekly-outdoors-ground',
        text: 'The ground and sand are clean',
        guidance: 'Look for glass, animal waste, standing water, berries and fungi.',
        maxScore: 1,
      },
    ],
  },
  {
    id: 'health',
    name: 'Health',
    items: [
      {
        id: 'weekly-health-first-aid',
        text: 'The first-aid kit is complete and in date',
        guidance: 'Compare it with its list, and replace what was used this week.',
        maxScore: 1,
      },
      {
        id: 'weekly-health-lists',
        text: 'Allergy and emergency contact lists are current',
        guidance: 'Include children who have just joined. Check the dates on emergency medicines.',
        maxScore: 1,
      },
      {
        id: 'weekly-health-hygiene',
        text: 'Toilets, basins and bedding are clean and stocked',
        guidance:
          'Check soap, towels and the water’s temperature. Each child has their own bedding.',
        maxScore: 1,
      },
    ],
  },
];
