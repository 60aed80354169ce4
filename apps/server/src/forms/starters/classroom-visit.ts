/** The items of the classroom inspection, which its self-check shares. */
export const classroomVisit = [
  {
    id: 'safety',
    name: 'Safety',
    items: [
      {
        id: 'safety-supervision',
        text: 'Every child is within an adult’s sight or hearing',
        guidance:
          'Watch a move between rooms. Ask how many children are present and compare with the register.',
        maxScore: 5,
        critical: true,
      },
      {
        id: 'safety-exits',
        text: 'Exits and walkways are clear',
        guidance:
          'Walk both routes to the assembly point. Doors open easily for adults, and nothing is stored in the way.',
        maxScore: 5,
        critical: true,
      },
      {
        id: 'safety-hazards',
        text: 'Medicines, cleaners and sharp tools are locked away',
        guidance:
          'Check at a child’s height, including staff bags, hot drinks and the space under the sink.',
        maxScore: 5,
        critical: true,
      },
      {
        id: 'safety-hands',
        text: 'Hands are washed before meals and after the toilet',
        guidance: 'Watch adults too. Look for soap, running water and a clean way to dry hands.',
        maxScore: 5,
      },
      {
        id: 'safety-allergies',
        text: 'Allergies and medical needs are known and followed',
        guidance:
          'Ask any adult in the room who has an allergy, what they would do and where the medicine is.',
        maxScore: 5,
        critical: true,
      },
      {
        id: 'safety-handover',
        text: 'Children leave only with a known adult',
        guidance:
          'Look at today’s sign-in record. Ask what happens when somebody new comes to collect a child.',
        maxScore: 5,
        critical: true,
      },
    ],
  },
  {
    id: 'room',
    name: 'Environment',
    items: [
      {
        id: 'room-comfort',
        text: 'The room is clean, aired and comfortably lit',
        guidance:
          'Notice smell, temperature, glare and noise. Check the toilets and the corners as well.',
        maxScore: 5,
      },
      {
        id: 'room-areas',
        text: 'There are several clear areas for play',
        guidance:
          'Look for building, pretend play, books, art and discovery, with quiet areas away from busy ones.',
        maxScore: 5,
      },
      {
        id: 'room-reach',
        text: 'Materials are within children’s reach',
        guidance:
          'Children can find, take and put back what they need without asking. Sets are complete and in repair.',
        maxScore: 5,
      },
      {
        id: 'room-quiet',
        text: 'A child can find a soft, quiet place',
        guidance:
          'Look for a spot for one or two children that is open all day and that adults can still see.',
        maxScore: 5,
      },
      {
        id: 'room-display',
        text: 'Displays show the children’s own recent work',
        guidance:
          'Most of it hangs at their eye level, is less than a month old and differs from child to child.',
        maxScore: 5,
      },
      {
        id: 'room-outdoors',
        text: 'The outdoor space invites varied movement',
        guidance:
          'Children can run, climb, balance, throw and dig. Check for shade and sound surfaces.',
        maxScore: 5,
      },
    ],
  },
  {
    id: 'play',
    name: 'Routine and play',
    items: [
      {
        id: 'play-rhythm',
        text: 'The day has a rhythm that children know',
        guidance:
          'Ask a child what happens next. Look for a picture timetable and a balance of active and calm times.',
        maxScore: 5,
      },
      {
        id: 'play-choice',
        text: 'Children have long stretches of play that they choose',
        guidance:
          'Look for 45 minutes or more without a break, with several areas open and time to settle in.',
        maxScore: 5,
      },
      {
        id: 'play-outside',
        text: 'Children play actively outdoors every day',
        guidance:
          'Compare last week’s plan with what took place. Ask what the class does in bad weather.',
        maxScore: 5,
      },
      {
        id: 'play-waiting',
        text: 'Changes of activity involve little waiting',
        guidance:
          'Time one change. Children get notice beforehand and do not queue with nothing to do.',
        maxScore: 5,
      },
      {
        id: 'play-meals',
        text: 'Meals and rest are calm and build independence',
        guidance:
          'Children serve themselves where they can and reach water all day. Nobody is made to eat or sleep.',
        maxScore: 5,
      },
      {
        id: 'play-planning',
        text: 'Plans follow what teachers have observed',
        guidance:
          'Ask for one activity this week that grew from a child’s interest or need, and the note behind it.',
        maxScore: 5,
      },
    ],
  },
  {
    id: 'talk',
    name: 'Interaction',
    items: [
      {
        id: 'talk-warmth',
        text: 'Adults are warm and respectful with every child',
        guidance:
          'Listen for names, calm voices and talk at eye level. Any shaming or rough handling scores 0.',
        maxScore: 5,
      },
      {
        id: 'talk-conversation',
        text: 'Adults hold real conversations with children',
        guidance:
          'Follow one adult for five minutes. Count exchanges of several turns against plain instructions.',
        maxScore: 5,
      },
      {
        id: 'talk-questions',
        text: 'Children get open questions and time to answer',
        guidance:
          'Listen for “how” and “why”, a pause afterwards, and a reply that builds on what the child said.',
        maxScore: 5,
      },
      {
        id: 'talk-joining',
        text: 'Adults join play without taking over',
        guidance:
          'They watch first, follow the children’s idea, and add a word, a material or a small challenge.',
        maxScore: 5,
      },
      {
        id: 'talk-feelings',
        text: 'Children are helped with feelings and conflicts',
        guidance:
          'Adults name the feeling, hear both sides and let the children suggest a way forward.',
        maxScore: 5,
      },
      {
        id: 'talk-inclusion',
        text: 'Every child is drawn in',
        guidance:
          'Follow a quiet child, or one who needs support or is new to the language, for ten minutes.',
        maxScore: 5,
      },
    ],
  },
  {
    id: 'families',
    name: 'Families',
    items: [
      {
        id: 'families-welcome',
        text: 'Each family is greeted on arrival',
        guidance:
          'Watch the first quarter of an hour. Parents can come in, settle their child and pass on news.',
        maxScore: 5,
      },
      {
        id: 'families-updates',
        text: 'Families hear about their own child every week',
        guidance:
          'Pick three children and look for a recent note, photo or talk about something that each one did.',
        maxScore: 5,
      },
      {
        id: 'families-listening',
        text: 'What families say shapes the child’s care',
        guidance:
          'Ask for an example of a routine or plan that changed because of what a parent shared.',
        maxScore: 5,
      },
      {
        id: 'families-belonging',
        text: 'Home languages and cultures have a place in the room',
        guidance:
          'Look for family photos, and books, songs and everyday words from the children’s homes.',
        maxScore: 5,
      },
      {
        id: 'families-concerns',
        text: 'Incidents and concerns are followed up the same day',
        guidance:
          'Read the latest entry: what happened, who was told, when, and what was done next.',
        maxScore: 5,
      },
      {
        id: 'families-privacy',
        text: 'Information about children is kept private',
        guidance:
          'Records are put away, photo consent is followed, and no child is discussed in front of other families.',
        maxScore: 5,
      },
    ],
  },
];
