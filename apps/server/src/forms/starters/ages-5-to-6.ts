/** The starter framework’s domains for the large class. */
export const ages5To6 = [
  {
    id: 'health',
    name: 'Health',
    indicators: [
      {
        id: 'large-health-moving',
        text: 'Combines movements in active games',
        guidance: 'Look for dodging, skipping, climbing and aiming a throw.',
      },
      {
        id: 'large-health-hands',
        text: 'Uses pencils, scissors and fastenings precisely',
        guidance: 'Watch small, careful work such as cutting curves or closing a zip.',
      },
      {
        id: 'large-health-habits',
        text: 'Looks after their own hygiene and comfort',
        guidance: 'Washing, drinking and taking off a layer when warm.',
      },
      {
        id: 'large-health-safety',
        text: 'Spots a danger and knows how to get help',
        guidance: 'Talk about roads, fire or getting lost, and watch during outings.',
      },
    ],
  },
  {
    id: 'language',
    name: 'Language',
    indicators: [
      {
        id: 'large-language-listening',
        text: 'Listens and responds in a group discussion',
        guidance: 'The child’s remark connects with what somebody else has just said.',
      },
      {
        id: 'large-language-speaking',
        text: 'Explains an idea in order, with reasons',
        guidance: 'Listen for first, then and because. Any of the child’s languages counts.',
      },
      {
        id: 'large-language-stories',
        text: 'Talks about why things happen in a story',
        guidance: 'Ask what a character might do next, and why.',
      },
      {
        id: 'large-language-writing',
        text: 'Uses drawings, symbols or writing to record something',
        guidance: 'A name, a list or a sign made during play. Invented writing counts.',
      },
    ],
  },
  {
    id: 'social',
    name: 'Social',
    indicators: [
      {
        id: 'large-social-teamwork',
        text: 'Plans and works with others towards a goal',
        guidance: 'Watch how jobs are shared when building or putting on a show.',
      },
      {
        id: 'large-social-conflicts',
        text: 'Settles a disagreement with words',
        guidance: 'Look for hearing the other side and offering a fair idea.',
      },
      {
        id: 'large-social-caring',
        text: 'Notices how others feel and offers help',
        guidance: 'Watch when a child is new, hurt or left out.',
      },
      {
        id: 'large-social-persisting',
        text: 'Keeps going when something is hard',
        guidance: 'Look for a second try, another way or a request for a hint.',
      },
    ],
  },
  {
    id: 'thinking',
    name: 'Science and thinking',
    indicators: [
      {
        id: 'large-thinking-testing',
        text: 'Makes a prediction and tests it',
        guidance: 'Try floating, ramps or shadows. Ask what the child found out.',
      },
      {
        id: 'large-thinking-nature',
        text: 'Describes how living things and seasons change',
        guidance: 'Use the class’s plants, animals or weather chart.',
      },
      {
        id: 'large-thinking-numbers',
        text: 'Solves everyday problems with numbers up to ten',
        guidance: 'Sharing fruit, or working out how many more cups are needed.',
      },
      {
        id: 'large-thinking-shapes',
        text: 'Builds with shapes and measures with simple units',
        guidance: 'Look for following a plan, or measuring in steps or blocks.',
      },
    ],
  },
  {
    id: 'arts',
    name: 'Arts',
    indicators: [
      {
        id: 'large-arts-making',
        text: 'Plans and finishes a piece of art',
        guidance: 'Look for choosing materials and coming back to improve it.',
      },
      {
        id: 'large-arts-music',
        text: 'Makes up or varies a song, rhythm or dance',
        guidance: 'New words, new movements or a change of speed all count.',
      },
      {
        id: 'large-arts-drama',
        text: 'Acts out a story with others',
        guidance: 'Look for agreed roles, homemade props and an ending.',
      },
      {
        id: 'large-arts-responding',
        text: 'Says what they notice and like in art and music',
        guidance: 'Ask about a friend’s picture or a piece of music.',
      },
    ],
  },
];
