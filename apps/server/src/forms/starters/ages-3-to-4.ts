/** The starter framework’s domains for the small class. */
export const ages3To4 = [
  {
    id: 'health',
    name: 'Health',
    indicators: [
      {
        id: 'small-health-moving',
        text: 'Runs, stops and jumps with both feet',
        guidance: 'Watch in chasing games and when jumping from a low step.',
      },
      {
        id: 'small-health-hands',
        text: 'Uses a spoon, crayons and large beads with control',
        guidance: 'Watch at meals and at the art table. Either hand is fine.',
      },
      {
        id: 'small-health-washing',
        text: 'Washes hands and uses the toilet',
        guidance: 'Notice which steps the child starts without a reminder.',
      },
      {
        id: 'small-health-needs',
        text: 'Tells an adult when thirsty, tired or hurt',
        guidance: 'Words, signs and gestures all count.',
      },
    ],
  },
  {
    id: 'language',
    name: 'Language',
    indicators: [
      {
        id: 'small-language-listening',
        text: 'Follows a simple request',
        guidance: 'Try an everyday request, such as fetching a cup, without pointing.',
      },
      {
        id: 'small-language-speaking',
        text: 'Speaks in short sentences',
        guidance: 'Listen during play. Any of the child’s languages counts.',
      },
      {
        id: 'small-language-stories',
        text: 'Enjoys a picture book with an adult',
        guidance: 'Look for turning pages, pointing and naming what is shown.',
      },
      {
        id: 'small-language-rhymes',
        text: 'Joins in with familiar rhymes',
        guidance: 'Pause before the last word of a line and see whether the child fills it in.',
      },
    ],
  },
  {
    id: 'social',
    name: 'Social',
    indicators: [
      {
        id: 'small-social-settling',
        text: 'Settles after saying goodbye',
        guidance: 'Notice over several mornings what helps the child start playing.',
      },
      {
        id: 'small-social-alongside',
        text: 'Plays beside and with other children',
        guidance: 'Look for watching, copying and offering a toy.',
      },
      {
        id: 'small-social-turns',
        text: 'Takes turns in a short game',
        guidance: 'Watch with one or two others, such as when rolling a ball.',
      },
      {
        id: 'small-social-feelings',
        text: 'Shows or names simple feelings',
        guidance: 'Listen for happy, sad, cross or scared, about themselves or in a story.',
      },
    ],
  },
  {
    id: 'thinking',
    name: 'Science and thinking',
    indicators: [
      {
        id: 'small-thinking-exploring',
        text: 'Explores new things with the senses',
        guidance: 'Offer water, sand or leaves, and watch what the child tries.',
      },
      {
        id: 'small-thinking-sorting',
        text: 'Sorts things by colour, shape or size',
        guidance: 'Tidying up is a good moment to see this.',
      },
      {
        id: 'small-thinking-counting',
        text: 'Counts up to five things',
        guidance: 'Look for one number word for each thing touched.',
      },
      {
        id: 'small-thinking-position',
        text: 'Understands words such as in, on and under',
        guidance: 'Use them while hiding and finding a toy.',
      },
    ],
  },
  {
    id: 'arts',
    name: 'Arts',
    indicators: [
      {
        id: 'small-arts-marks',
        text: 'Makes marks and says what they are',
        guidance: 'Ask about the picture. It need not look like its subject.',
      },
      {
        id: 'small-arts-singing',
        text: 'Sings parts of familiar songs',
        guidance: 'Humming and singing alone during play count too.',
      },
      {
        id: 'small-arts-music',
        text: 'Moves to music',
        guidance: 'Look for a change of movement when the music speeds up or stops.',
      },
      {
        id: 'small-arts-pretending',
        text: 'Pretends with everyday things',
        guidance: 'A block may become a phone, or a doll be given dinner.',
      },
    ],
  },
];
