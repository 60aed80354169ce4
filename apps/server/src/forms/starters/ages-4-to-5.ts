/** The starter framework’s domains for the middle class. */
export const ages4To5 = [
  {
    id: 'health',
    name: 'Health',
    indicators: [
      {
        id: 'middle-health-moving',
        text: 'Balances, hops and catches a large ball',
        guidance: 'Watch on a low beam and in ball games over several days.',
      },
      {
        id: 'middle-health-hands',
        text: 'Cuts along a line and draws simple shapes',
        guidance: 'Look at how the two hands work together.',
      },
      {
        id: 'middle-health-dressing',
        text: 'Dresses and looks after belongings',
        guidance: 'Watch before outdoor play: coat, shoes, large buttons.',
      },
      {
        id: 'middle-health-safety',
        text: 'Follows familiar safety rules',
        guidance: 'Notice stairs, scissors and staying with the group.',
      },
    ],
  },
  {
    id: 'language',
    name: 'Language',
    indicators: [
      {
        id: 'middle-language-listening',
        text: 'Follows a request with two steps',
        guidance: 'Say it once, such as “Put the book away and find your hat”.',
      },
      {
        id: 'middle-language-speaking',
        text: 'Tells about something that happened',
        guidance:
          'A listener who was not there can follow it. Any of the child’s languages counts.',
      },
      {
        id: 'middle-language-stories',
        text: 'Retells the main parts of a story',
        guidance: 'The pictures may help. Listen for who it is about and what happened.',
      },
      {
        id: 'middle-language-print',
        text: 'Recognises their name and familiar signs',
        guidance: 'Watch at the coat pegs and with labels around the room.',
      },
    ],
  },
  {
    id: 'social',
    name: 'Social',
    indicators: [
      {
        id: 'middle-social-joining',
        text: 'Joins others in shared play',
        guidance: 'Look for asking to join, taking a role and staying with the game.',
      },
      {
        id: 'middle-social-sharing',
        text: 'Shares and waits for a turn',
        guidance: 'Watch when a favourite toy is in use.',
      },
      {
        id: 'middle-social-feelings',
        text: 'Says how they feel and finds a way to calm down',
        guidance: 'Asking for comfort or going to a quiet place both count.',
      },
      {
        id: 'middle-social-helping',
        text: 'Takes on small jobs for the group',
        guidance: 'Laying the table, watering plants or tidying up.',
      },
    ],
  },
  {
    id: 'thinking',
    name: 'Science and thinking',
    indicators: [
      {
        id: 'middle-thinking-questions',
        text: 'Asks questions and tries things to find out',
        guidance: 'Listen for “why” and “what if” at the water tray or outdoors.',
      },
      {
        id: 'middle-thinking-patterns',
        text: 'Copies and continues a pattern',
        guidance: 'Use beads, blocks or claps.',
      },
      {
        id: 'middle-thinking-counting',
        text: 'Counts up to ten things and says how many',
        guidance: 'After counting, ask “So how many are there?”',
      },
      {
        id: 'middle-thinking-comparing',
        text: 'Compares length, weight and amount',
        guidance: 'Listen for longer, heavier, more and the same while building or pouring.',
      },
    ],
  },
  {
    id: 'arts',
    name: 'Arts',
    indicators: [
      {
        id: 'middle-arts-pictures',
        text: 'Draws or models an idea of their own',
        guidance: 'Look for chosen colours and details that the child can talk about.',
      },
      {
        id: 'middle-arts-singing',
        text: 'Sings a whole familiar song',
        guidance: 'Alone or in a small group. Enjoyment matters more than pitch.',
      },
      {
        id: 'middle-arts-music',
        text: 'Keeps a steady beat',
        guidance: 'Clapping, stepping or playing an instrument.',
      },
      {
        id: 'middle-arts-pretending',
        text: 'Takes a role in pretend play',
        guidance: 'Look for a voice, props and a simple storyline.',
      },
    ],
  },
];
