// Summers are keyed by their number. A milestone is [its summer's number, month-day, title, note].
const MAYA = {
  firstName: 'Maya',
  color: 'coral',
  birthday: '03-10',
  currentSummer: 6,
  summers: {
    1: {
      picture: 'dawn',
      title: 'Every sunrise',
      story:
        'We saw more dawns that summer than in all our years before it. She slept best on the porch, one fist around my collar, while the street woke up around us.',
      done: ['Take a stroll before the heat', 'Trace a little foot on paper'],
    },
    2: {
      picture: 'orchard',
      title: 'Barefoot at Grandma’s',
      story:
        'She distrusted grass until about the second week of July. After that we could not keep a shoe on her. Every fallen peach was carried to Grandma, one at a time, with one bite missing.',
      done: ['Feel the grass with bare feet', 'Pop soap bubbles', 'Say hello to the ducks'],
    },
    4: {
      picture: 'shore',
      title: 'The sea, at last',
      story:
        'She looked at it for a long while and asked who had left the water on. Then she spent five days moving it, by bucket, into a hole. There is still sand in the car.',
      done: ['Build a sandcastle', 'Get sticky eating watermelon'],
    },
    5: {
      picture: 'kite',
      title: 'The red kite',
      story:
        'It took three evenings, two trees and most of a roll of tape. When it finally stayed up she went very quiet, and held on with both hands.\n\nOn the way down the hill she told us that she had felt the sky pulling.',
      done: ['Fly a kite', 'Make fruit ice pops', 'Float a paper boat'],
    },
    6: {
      picture: 'lake',
      title: 'Lake days',
      story:
        'All week she sat at the end of the dock with her toes in the water, thinking it over. On our last evening she handed me her hat, held her nose, and was gone. She came up laughing.',
      done: ['Eat breakfast outside', 'Find shapes in the clouds'],
      open: ['Sleep in a blanket fort', 'Mail a drawing to Grandma'],
    },
  },
  milestones: [
    [1, '04-22', 'First smile', 'At the ceiling fan, and then at us.'],
    [1, '08-03', 'Rolled over'],
    [2, '02-02', 'First steps', 'Four of them, toward a banana.'],
    [2, '05-30', 'First word', '“Moon”, for anything round.'],
    [3, '10-12', 'Slept in a big bed', 'Sideways.'],
    [4, '09-05', 'First day of preschool', 'She waved us off before we were ready.'],
    [5, '01-18', 'Wrote her name', 'With the Y upside down.'],
    [5, '11-09', 'Told her first joke', 'It ends with a cow. They all do.'],
    [6, '01-02', 'Built a snowman', 'His name is Gerald.'],
    [6, '04-20', 'Rode a bike alone'],
    [6, '07-09', 'Jumped off the dock', 'And then eleven more times.'],
  ],
};

const THEO = {
  firstName: 'Theo',
  color: 'lagoon',
  birthday: '01-24',
  currentSummer: 11,
  summers: {
    1: {
      picture: 'lighthouse',
      title: 'Three of us',
      story: 'We drove six hours to show him a lighthouse. He slept through it beautifully.',
    },
    3: {
      picture: 'balloons',
      title: 'Up, up',
      story:
        'We carried him to the field in his pajamas to watch the balloons fill. He said goodbye to each one by its color.',
    },
    4: {
      picture: 'sunflowers',
      title: 'Taller than Dad',
      story:
        'He planted nine seeds and dug up six to see how they were doing. The other three made it past the fence.',
      done: ['Water a thirsty plant'],
    },
    6: {
      picture: 'camp',
      title: 'A tent in the backyard',
      story:
        'With a new baby indoors, he moved out. He lasted until ten the first night, and until morning by August.',
      done: ['Make shadow puppets', 'Stay up for a shooting star'],
    },
    8: {
      picture: 'peaks',
      title: 'All the way to the top',
      story:
        'He read the map, so it was a longer walk than most people take. At the summit he added a stone that he had carried from home.',
    },
    9: {
      picture: 'regatta',
      title: 'Captain Theo',
      story: 'He capsized on Monday, on Tuesday and twice on Wednesday. On Friday he took me out.',
      done: ['Send someone a postcard', 'Pancakes on the first morning'],
    },
    11: {
      done: ['Pancakes on the first morning'],
      open: ['Seal a time capsule', 'Teach Maya to skip stones'],
    },
  },
  milestones: [
    [1, '08-14', 'First tooth'],
    [2, '03-01', 'First steps', 'Straight into the laundry basket.'],
    [6, '03-11', 'Met his sister', 'He brought her a rock.'],
    [7, '02-16', 'Lost a tooth', 'He asked the tooth fairy for a receipt.'],
    [8, '11-20', 'Finished a chapter book', 'By flashlight. We pretended not to know.'],
    [10, '09-08', 'Walked to school alone'],
    [11, '05-17', 'Cooked dinner for us', 'Spaghetti, with a printed menu.'],
  ],
};

export const FAMILY = [MAYA, THEO];
