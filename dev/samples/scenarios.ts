type Scenario = {
  /** The first name is always applied, and each other name sometimes. */
  triggerNames: string[];
  hours: number[];
  intensity: number;
  isWorkdayOnly?: boolean;
  notes: string[];
};

export const SAMPLE_SCENARIOS: readonly Scenario[] = [
  {
    triggerNames: ['Commute', 'Crowds'],
    hours: [7, 8, 8, 8, 18],
    intensity: 6,
    isWorkdayOnly: true,
    notes: [
      'Tight chest on the platform. Passed by the second stop.',
      'Train stopped in the tunnel.',
      'Got off a stop early and walked.',
    ],
  },
  {
    triggerNames: ['Commute', 'Poor sleep'],
    hours: [7, 8, 17],
    intensity: 5,
    isWorkdayOnly: true,
    notes: ['Missed the bus and felt it start.', 'Running late. Counted breaths.'],
  },
  {
    triggerNames: ['Work', 'Caffeine'],
    hours: [9, 10, 11, 14, 15, 16],
    intensity: 5,
    isWorkdayOnly: true,
    notes: [
      'Before the team meeting. Fine once I had spoken.',
      'Third coffee, hands shaking.',
      'An email with no subject line.',
    ],
  },
  {
    triggerNames: ['Work', 'Money'],
    hours: [19, 20, 21, 22],
    intensity: 4,
    notes: ['Thinking about tomorrow.', 'Wrote the list down and it eased.'],
  },
  {
    triggerNames: ['Poor sleep', 'Caffeine'],
    hours: [2, 3, 6, 22, 23],
    intensity: 7,
    notes: ['Woke with my heart racing.', "Couldn't settle. Read until it passed."],
  },
  {
    triggerNames: ['Crowds'],
    hours: [12, 17, 18, 19],
    intensity: 5,
    notes: ['Long queue at the supermarket.', 'Loud restaurant. Stepped outside for a bit.'],
  },
  {
    triggerNames: ['Family', 'Moving house'],
    hours: [18, 19, 20, 21],
    intensity: 3,
    notes: ['After a phone call.', 'Went for a walk afterwards.'],
  },
];

export const SAMPLE_TRIGGER_NAMES = Array.from(
  new Set(SAMPLE_SCENARIOS.flatMap((scenario) => scenario.triggerNames)),
);
