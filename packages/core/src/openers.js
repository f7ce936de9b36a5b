// Conversation openers, indexed by the member's own focus and then by the partner's.
const OPENERS = {
  hiring: {
    hiring: 'Ask where their best recent hire came from.',
    job_seeking: 'Ask what work they want to do more of.',
    mentoring: 'Ask how they spot potential in an interview.',
    learning: 'Ask which skill they are building right now.',
    fundraising: 'Ask who they will hire first after the round.',
    partnerships: 'Ask which teams they have most enjoyed working with.',
    none: 'Say who you are hiring, and ask who comes to mind.',
  },
  job_seeking: {
    hiring: 'Ask what would make someone great in their open role.',
    job_seeking: 'Ask what has worked best in their search so far.',
    mentoring: 'Ask how they would run a job search today.',
    learning: 'Ask what they are learning, and where it could lead.',
    fundraising: 'Ask which roles the round will open up.',
    partnerships: 'Ask which companies they see growing.',
    none: 'Ask how they found their current role.',
  },
  mentoring: {
    hiring: 'Ask which role has been hardest to fill.',
    job_seeking: 'Ask where their search gets stuck.',
    mentoring: 'Ask which advice they find themselves repeating.',
    learning: 'Ask for the one question they came with.',
    fundraising: 'Ask for their pitch in two sentences.',
    partnerships: 'Ask what their ideal partner would bring.',
    none: 'Ask which decision is on their mind this week.',
  },
  learning: {
    hiring: 'Ask which skills make a candidate stand out.',
    job_seeking: 'Ask what their last role taught them.',
    mentoring: 'Ask what they wish they had known at your stage.',
    learning: 'Ask for the best thing they learned this month.',
    fundraising: 'Ask what surprised them about starting a venture.',
    partnerships: 'Ask how a good partnership usually begins.',
    none: 'Ask what outsiders get wrong about their work.',
  },
  fundraising: {
    hiring: 'Ask how they convince people to join early.',
    job_seeking: 'Ask what would draw them to a young company.',
    mentoring: 'Ask what they would fix first in your pitch.',
    learning: 'Give your pitch, and ask which part was unclear.',
    fundraising: 'Ask for the hardest question their pitch gets.',
    partnerships: 'Ask what they would need to see to run a pilot.',
    none: 'Say what you are building, and ask for a first reaction.',
  },
  partnerships: {
    hiring: 'Ask what their team is growing to take on.',
    job_seeking: 'Ask which industries they know from the inside.',
    mentoring: 'Ask what made their best partnership last.',
    learning: 'Ask which new idea has caught their attention.',
    fundraising: 'Ask which partner would speed them up most.',
    partnerships: 'Ask who their customers are, and look for overlap.',
    none: 'Ask what their company cannot do alone.',
  },
  none: {
    hiring: 'Ask who they are hoping to hire.',
    job_seeking: 'Ask what their ideal next role looks like.',
    mentoring: 'Ask what they most like helping people with.',
    learning: 'Ask what they are curious about right now.',
    fundraising: 'Ask what they are building, and why now.',
    partnerships: 'Ask what kind of partner they are looking for.',
    none: 'Ask what they are working on this week.',
  },
}

export function getOpener(ownFocus, partnerFocus) {
  return OPENERS[ownFocus ?? 'none'][partnerFocus ?? 'none']
}
