import { list, type Vocabulary } from './vocabulary';

export const english: Vocabulary = {
  names: [
    {
      given:
        list(`Ann, Clara, Edith, Freya, Harriet, Imogen, Judith, Leonie, Maeve, Nora, Odile, Priya, Rosalind, Sylvie,
        Tamsin, Una, Verity, Willa, Yasmin, Alistair, Bram, Callum, Desmond, Elias, Fergus, Gideon, Hugh, Idris,
        Jonah, Kit, Laurence, Milo, Nathaniel, Owen, Piers, Rafael, Silas, Tobias, Wilfred, Amara, Beatrix, Cormac,
        Delphine, Emeka, Flora, Graham, Hester, Ivo, Josephine, Kenji, Lydia, Marcus, Niamh, Otto, Phoebe`),
      family:
        list(`Ashgrove, Blackmere, Calloway, Dunmarsh, Eastlake, Fairbrook, Garroway, Hallowell, Inchcombe, Jessamy,
        Kestrell, Larkfield, Marchbank, Netherby, Oakhurst, Pemberly, Quillan, Ravensworth, Saltmarsh, Thornbury,
        Underhay, Vantreece, Wexcombe, Yarwood, Aldermoor, Brightwater, Coldridge, Daventry, Elmsworth, Fenwright,
        Greyling, Hartsease, Ironside, Kingsmead, Lindqvist, Merriden, Northcote, Okonedo, Penhallow, Redfern,
        Stavely, Tremlett, Ullathorne, Varley, Winterbourne, Ashdown, Birchall, Crowhurst, Dellacourt, Everleigh,
        Foxcroft, Gallowglass, Heathersett, Ivesdale, Lockyer, Mossop, Nightingale, Orrell, Pellow, Rookwood,
        Selwyn, Tarrant, Vane, Whitlock, Abernethy, Brannock, Castellane, Drury, Ellery, Farrant`),
    },
  ],
  publishers: list(
    'Lantern & Quay, Greyling Press, Northlight Books, Saltmarsh House, Third Shelf, Harbour Row',
  ),
  words: {
    adjective:
      list(`Long, Silent, Last, Lost, Winter, White, Forgotten, Distant, Blue, Cold, Secret, Empty, Golden, Late,
      First, Red, Fragile, Endless, Little, Wild, Invisible, Salt, Early, Curious, Grey, Bright, Midnight, Autumn,
      Sleeping, Burning, Drowned, Borrowed, Locked, Restless, Third, Bitter, Tender, Dark, Frozen, Paper, Glass, Iron,
      Hollow, Crooked, Patient, Narrow, Amber, Northern, Unfinished, Stolen, Quiet, Scarlet, Broken, Shining, Hidden`),
    noun: list(`Shore, Light, House, Summer, Letter, Island, Garden, Wind, Bridge, River, Forest, Night, Snow, Road, City,
      Song, Shadow, Harbour, Mirror, Window, Storm, Fog, Clock, Key, Door, Lake, Ship, Train, Room, Morning, Evening,
      Promise, Inheritance, Guest, Daughter, Son, Sister, Brother, Neighbour, Traveller, Witness, Lighthouse, Mill,
      Marsh, Well, Diary, Dance, Feast, Dream, Memory, Silence, Journey, Station, Market, Orchard, Heron, Fox, Wolf,
      Swallow, Tide, Lantern, Map, Crown, Tower, Valley, Ferry, Archive, Compass, Meadow, Bell, Thread, Ember, Crossing`),
    owner:
      list(`Captain, Clockmaker, Teacher, Fisherman, Gardener, Postman, Doctor, Seamstress, Beekeeper, Queen, Tailor,
      Baker, Librarian, Cartographer, Widow, Astronomer, Ferryman, Painter, Translator, Apothecary, Pilot, Glassblower`),
    where:
      list(`in Tallinn, in Lisbon, in Venice, in Prague, in Vienna, in Cornwall, in Orkney, in Kyoto, in Trieste,
      in Riga, by the Sea, under the Ice, at the Edge of Town, in the Rain, before Dawn, after the Storm, in Midwinter,
      at the End of the World, at Low Tide, on the Moor, in the Attic, at Dusk, on the Night Train, in October`),
    crime: list('Murder, Death, Vanishing, Robbery, Revenge, Ambush, Betrayal, Poison, Blackmail, Inquest'),
    animal: list(
      'Hedgehog, Rabbit, Bear, Fox, Mouse, Cat, Puppy, Frog, Owl, Squirrel, Badger, Seal, Snail, Dragon',
    ),
    pet: list(
      'Pip, Mabel, Otis, Button, Tuppence, Bramble, Wilbur, Dot, Monty, Clover, Ziggy, Nell, Pickle, Moss',
    ),
    deed: list(`Goes to School, Finds a Friend, Will Not Sleep, Learns to Swim, Has a Birthday, Takes the Bus,
      Digs for Treasure, Waits for Snow, Bakes a Cake, Builds a Den, Goes to Sea, Saves the Day`),
    hero: list(
      'a young teacher, a retired detective, a widowed fisherman, a city doctor, a former actress, a lonely translator',
    ),
    event:
      list(`comes home after twenty years away, finds a bundle of letters in the attic, inherits a house and its debts,
      gets a long-dreaded phone call, is stranded on an island by a storm, decides to begin again`),
  },
  storyTitles:
    list(`The {adjective} {noun}, The {owner}’s {noun}, The {owner}’s {adjective} {noun}, The {noun} {where},
    The {adjective} {noun} {where}, {noun} and {noun}, The {noun} of the {adjective} {noun}`),
  crimeTitles: list(
    '{crime} {where}, {adjective} {crime} {where}, {crime} at the {adjective} {noun}, The {owner}’s {crime}',
  ),
  childrensTitles: list(
    '{pet} the {animal} {deed}, {pet} and the {adjective} {noun}, Little {animal} {deed}',
  ),
  factTitles: list(`{topic} for Beginners, {topic}: A Short Introduction, The Illustrated Book of {topic},
    The {adjective} {noun}: On {topic}, {noun} and {noun}: Notes on {topic}, The {owner}’s Guide to {topic}`),
  topics: {
    history: list(
      'the Hanseatic League, the Vikings, the Cold War, Byzantium, the Baltic Crusades, Old Maps, the Silk Road',
    ),
    biography: list('Growing Up, a Life at Sea, Family Letters, Exile, a Country Childhood'),
    science: list('the Night Sky, Mathematics, the Brain, Genetics, Programming, Weather, Quantum Physics'),
    nature: list('Seabirds, Mushrooms, Wetlands, Wild Flowers, Trees, Wolves, Butterflies'),
    cooking: list('Sourdough, Preserving, Soup, Fish Cookery, Vegetables, Baking, Nordic Food'),
    wellbeing: list('Sleep, Yoga, Calm, Parenting, Cold Swimming, Walking'),
    business: list('Investing, Leadership, Small Business, Marketing, Negotiation'),
    hobbies: list('Knitting, Gardening, Fly Fishing, Chess, Woodwork, Beekeeping, Cycling'),
    art: list('Watercolour, Choral Music, Architecture, Photography, Typography, Jazz'),
    travel: list('Small Islands, Long Walks, Lapland, Italy, the Caucasus, Night Trains'),
    society: list('Democracy, Cities, Journalism, Europe, Privacy'),
    philosophy: list('Stoicism, Ethics, World Religions, Logic, Free Will'),
    education: list('Estonian, English Grammar, Essay Writing, Chemistry, Latin'),
  },
  seriesNames: list('The {noun} Chronicles, The {adjective} {noun} Saga, The {owner} Novels'),
  storyBlurbs: [
    '{hero} {event}. A story about the things that people leave unsaid.',
    '{hero} {event}. Within a year, nothing that seemed certain still is.',
    '{hero} {event}. A warm, watchful book for long evenings.',
  ],
  factBlurbs: [
    '{topic}, in plain language and with plenty of examples. No background is needed.',
    '{topic} between two covers: a thorough account that rewards dipping into.',
  ],
  quotes: [
    'The kind of book you lend to a friend and then have to buy again.',
    'Clear your evening. You will not be putting this down.',
    'Every rereading turns up something new.',
    'The one we recommend most often across the counter.',
    'It stays with you long after the last page.',
  ],
};
