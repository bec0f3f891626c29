/** Title | author | genres and age band | description | series and number. The best known come first. */
export const englishTitles = `
Pride and Prejudice | Jane Austen | classics romance | Elizabeth Bennet trusts her first impressions and Mr Darcy trusts his rank. Both have a great deal to take back.
Nineteen Eighty-Four | George Orwell | classics science-fiction | Winston Smith rewrites old newspapers for the state. One afternoon he buys a notebook and starts to write down what is true.
The Hobbit | J. R. R. Tolkien | fantasy adventure 10-13 | A homebody is hired as a burglar by thirteen dwarves, and walks a very long way to annoy a dragon.
The Brothers Karamazov | Fyodor Dostoevsky | classics fiction | A dreadful father is murdered, and each of his sons must work out how much of the guilt is his.
The Great Gatsby | F. Scott Fitzgerald | classics fiction | All summer a rich stranger throws parties for hundreds, hoping that one particular guest will come.
Harry Potter and the Philosopher’s Stone | J. K. Rowling | fantasy children 10-13 | An unwanted boy learns on his eleventh birthday that a school for wizards has been expecting him all along. | Harry Potter 1
To Kill a Mockingbird | Harper Lee | classics fiction | Scout Finch watches her father defend an innocent Black man, and sees her Alabama town clearly for the first time.
Dune | Frank Herbert | science-fiction | A betrayed heir flees into the desert that holds the empire’s one indispensable crop, and finds a prophecy waiting. | Dune 1
Normal People | Sally Rooney | fiction romance | Connell and Marianne understand each other perfectly, except whenever it matters, from school in Sligo to college in Dublin.
The Czar’s Madman | Jaan Kross | classics historical-fiction | A Livonian baron keeps his promise to tell the emperor the truth, and is declared insane for it.
The Man Who Spoke Snakish | Andrus Kivirähk | fiction fantasy | Everyone is leaving the forest for bread and church. Leemet stays, the last person whom the adders can talk to.
Project Hail Mary | Andy Weir | science-fiction | A science teacher wakes on a spaceship with no memory, a dimming sun to fix, and an unexpected colleague.
The Thursday Murder Club | Richard Osman | crime humour | Four friends in a retirement village study cold cases for fun, until a warm one turns up on the doorstep.
Sapiens | Yuval Noah Harari | history science | Seventy thousand years in one volume, arguing that shared stories are what let our species run the planet.
Circe | Madeline Miller | fantasy historical-fiction | Banished to an island, a minor goddess teaches herself witchcraft and decides what to do about visiting heroes.
Crime and Punishment | Fyodor Dostoevsky | classics fiction | A destitute student kills to prove a theory, then spends a feverish summer circling his own confession.
Jane Eyre | Charlotte Brontë | classics romance | A plain, poor governess insists on being treated as an equal, in a house with a locked upper floor.
Klara and the Sun | Kazuo Ishiguro | fiction science-fiction | An artificial friend studies the sick girl who chose her, and forms a plan to ask the Sun for help.
Atomic Habits | James Clear | wellbeing business | A practical method for making good routines easy and bad ones awkward, a very small step at a time.
Matilda | Roald Dahl | children humour 6-9 | A small girl who has read the whole library takes on her awful parents and a hammer-throwing headmistress.
The Fellowship of the Ring | J. R. R. Tolkien | fantasy classics | Frodo inherits a ring that must not be used, and sets out with eight companions to be rid of it. | The Lord of the Rings 1
The Two Towers | J. R. R. Tolkien | fantasy classics | The company is scattered. Rohan rides to war while two hobbits follow a treacherous guide east. | The Lord of the Rings 2
The Return of the King | J. R. R. Tolkien | fantasy classics | Armies gather before Minas Tirith, and everything depends on two exhausted travellers whom nobody is watching. | The Lord of the Rings 3
Harry Potter and the Chamber of Secrets | J. K. Rowling | fantasy children 10-13 | Something is moving inside the school’s walls, and only Harry can hear it speak. | Harry Potter 2
Harry Potter and the Prisoner of Azkaban | J. K. Rowling | fantasy children 10-13 | An escaped convict is heading for Hogwarts, and the guards sent to stop him are worse. | Harry Potter 3
Harry Potter and the Goblet of Fire | J. K. Rowling | fantasy children 10-13 | Three schools hold a dangerous tournament, and someone has entered a fourth champion. | Harry Potter 4
Dune Messiah | Frank Herbert | science-fiction | Twelve years into his reign, Paul can see every future and likes none of them. | Dune 2
Animal Farm | George Orwell | classics fiction | The animals throw out the farmer and paint their rules on the barn. The pigs keep the paint.
Emma | Jane Austen | classics romance | A clever young woman arranges everyone’s marriages and misreads every heart in the village, her own included.
Persuasion | Jane Austen | classics romance | Eight years after she was talked out of marrying him, Anne Elliot must sit in the same rooms as Captain Wentworth.
Wuthering Heights | Emily Brontë | classics romance | Two moorland houses and two generations are wrecked by one attachment that will not stay buried.
Frankenstein | Mary Shelley | classics horror science-fiction | A student makes a living being and runs away from it. The creature learns to read, and comes to ask why.
Dracula | Bram Stoker | classics horror | Letters and diaries piece together what arrived at Whitby in fifty boxes of earth.
Great Expectations | Charles Dickens | classics fiction | A blacksmith’s boy comes into money from an unknown hand, and guesses wrongly whose.
Middlemarch | George Eliot | classics fiction | An idealistic woman and an ambitious doctor each marry the wrong person, and a whole town takes note.
Moby-Dick | Herman Melville | classics adventure | Ishmael signs on to a whaler whose captain has only one whale in mind.
The Picture of Dorian Gray | Oscar Wilde | classics horror | A beautiful young man stays as he is, while a portrait upstairs keeps the accounts.
Mrs Dalloway | Virginia Woolf | classics fiction | One June day in London, shared by a woman giving a party and a soldier who cannot leave the war.
War and Peace | Leo Tolstoy | classics historical-fiction | Several families dance, marry, gamble and grieve as Napoleon marches towards Moscow.
The Master and Margarita | Mikhail Bulgakov | classics fantasy | The Devil visits atheist Moscow with a large cat, and takes an interest in a burned manuscript.
The Old Man and the Sea | Ernest Hemingway | classics adventure | An unlucky fisherman hooks a marlin longer than his boat, and holds on for three days.
The Catcher in the Rye | J. D. Salinger | classics young-adult 14-17 | Expelled again, Holden Caulfield wanders wintry New York, putting off going home.
Brave New World | Aldous Huxley | classics science-fiction | In a society where everyone is made to be content, one visitor asks for the right to be miserable.
Fahrenheit 451 | Ray Bradbury | classics science-fiction | A fireman whose job is to burn books takes one home.
The Handmaid’s Tale | Margaret Atwood | fiction science-fiction | In a new theocracy a woman is kept for her fertility. She remembers her name, her job and her daughter.
Beloved | Toni Morrison | classics historical-fiction | Sethe escaped slavery eighteen years ago. What she did to stay free has come to live in her house.
The Remains of the Day | Kazuo Ishiguro | fiction historical-fiction | A butler takes a motoring holiday and very nearly admits what his perfect service cost him.
Never Let Me Go | Kazuo Ishiguro | fiction science-fiction | Kathy looks back on a gentle boarding school, and on what its pupils were being raised for.
One Hundred Years of Solitude | Gabriel García Márquez | classics fiction | Seven generations of one family found a town, fight its wars and repeat one another’s mistakes.
Norwegian Wood | Haruki Murakami | fiction romance | A song takes Toru back to student Tokyo, and to two young women who pulled him in opposite directions.
My Brilliant Friend | Elena Ferrante | fiction | Two girls in a poor quarter of Naples compete, conspire and measure their lives against each other.
The Secret History | Donna Tartt | fiction crime | Five students of Greek have killed the sixth. The newest of them explains how reasonable it seemed.
Wolf Hall | Hilary Mantel | historical-fiction | A blacksmith’s son becomes the one man who can get Henry VIII what he wants.
Hamnet | Maggie O’Farrell | historical-fiction | Plague reaches a house in Stratford while the father is away in London, writing plays.
A Gentleman in Moscow | Amor Towles | historical-fiction | Sentenced to life in a grand hotel, a count discovers how large a small world can be.
The Book Thief | Markus Zusak | historical-fiction young-adult 14-17 | Death tells the story of a foster child in wartime Germany who steals books and reads them aloud in the shelter.
Piranesi | Susanna Clarke | fantasy | He lives in a house of endless halls and tides, and is happy there, until his own journals contradict him.
The Midnight Library | Matt Haig | fiction fantasy | Between life and death, Nora may try on each of the lives that she did not choose.
Small Things Like These | Claire Keegan | fiction | In the days before Christmas, an Irish coal merchant sees something at the convent that the town has agreed not to see.
Lessons in Chemistry | Bonnie Garmus | fiction humour | Pushed out of the laboratory, a chemist hosts a cookery show and treats her viewers as scientists.
The Song of Achilles | Madeline Miller | historical-fiction romance | The Trojan War, told by the awkward exile who loved its greatest soldier.
Rebecca | Daphne du Maurier | classics romance crime | A shy bride arrives at a great Cornish house that is still run for the first wife.
And Then There Were None | Agatha Christie | crime classics | Ten strangers are invited to an island. Their host never appears, and their number starts to fall.
Murder on the Orient Express | Agatha Christie | crime classics | A snowdrift stops the train, a passenger lies stabbed, and Poirot finds far too many clues.
The Hound of the Baskervilles | Arthur Conan Doyle | crime classics | Watson is sent to Dartmoor to guard an heir against a family legend that leaves footprints.
The Girl with the Dragon Tattoo | Stieg Larsson | crime | A disgraced journalist and a hostile hacker reopen a forty-year-old disappearance on a family’s island.
Gone Girl | Gillian Flynn | crime | Amy vanishes on her wedding anniversary. Her husband is lying, and so is someone else.
The Name of the Rose | Umberto Eco | crime historical-fiction | Monks are dying in an Italian abbey, and the trail leads to a library built as a maze.
The Shining | Stephen King | horror | A family minds an empty mountain hotel for the winter. The hotel has plans for the father.
The Haunting of Hill House | Shirley Jackson | horror classics | Four guests come to study a bad house, and the loneliest of them begins to feel at home.
A Game of Thrones | George R. R. Martin | fantasy | An honest lord goes south to serve his king, in a court where honesty is the one fatal habit.
A Wizard of Earthsea | Ursula K. Le Guin | fantasy young-adult 10-13 | A proud apprentice lets a shadow into the world, and must sail to its edge to name it.
The Left Hand of Darkness | Ursula K. Le Guin | science-fiction classics | An envoy to a frozen planet without fixed sexes distrusts the only person who believes him.
Assassin’s Apprentice | Robin Hobb | fantasy | A prince’s unwanted son is raised in the stables, and quietly trained to kill for the crown.
Good Omens | Terry Pratchett;Neil Gaiman | fantasy humour | An angel and a demon, both fond of England, mislay the Antichrist.
Guards! Guards! | Terry Pratchett | fantasy humour | The city’s hopeless night watch attempts to arrest a dragon.
The Hitchhiker’s Guide to the Galaxy | Douglas Adams | science-fiction humour | Earth is demolished for a bypass, and Arthur Dent sees the universe in his dressing gown.
Foundation | Isaac Asimov | science-fiction classics | A mathematician predicts the fall of the galactic empire and plants a colony to shorten the dark age.
The Martian | Andy Weir | science-fiction adventure | Left for dead on Mars, a botanist does the sums and starts growing potatoes.
The Three-Body Problem | Cixin Liu | science-fiction | A signal sent in despair during the Cultural Revolution is answered.
The Hunger Games | Suzanne Collins | young-adult science-fiction 14-17 | Katniss takes her sister’s place in a televised fight to the death, and learns to play to the cameras.
The Fault in Our Stars | John Green | young-adult romance 14-17 | Two teenagers meet at a cancer support group and go to Amsterdam to ask how a novel ends.
Northern Lights | Philip Pullman | fantasy young-adult 10-13 | Lyra follows stolen children to the Arctic, with her dæmon, a truth-telling instrument and an armoured bear.
Treasure Island | Robert Louis Stevenson | adventure classics 10-13 | An innkeeper’s son finds a map, and the ship’s charming cook has hired most of the crew.
Alice’s Adventures in Wonderland | Lewis Carroll | children classics 6-9 | A sensible child falls down a hole and tries to stay polite.
Charlotte’s Web | E. B. White | children classics 6-9 | A spider saves a pig’s life with a few well-chosen words.
The Gruffalo | Julia Donaldson | children 0-5 | A mouse invents a monster to scare off its enemies, and then meets it.
The Very Hungry Caterpillar | Eric Carle | children 0-5 | One caterpillar eats its way through the week, and through the pages.
Where the Wild Things Are | Maurice Sendak | children 0-5 | Sent to bed, Max sails away to rule the monsters and is home in time for supper.
Three Men in a Boat | Jerome K. Jerome | humour classics travel | Three hypochondriacs and a dog row up the Thames, and are defeated by a tin of pineapple.
Maus | Art Spiegelman | comics biography history | A cartoonist draws his father’s survival of Auschwitz, and the difficulty of being his son.
Persepolis | Marjane Satrapi | comics biography | An outspoken girl grows up through revolution and war in Tehran, in stark black and white.
Educated | Tara Westover | biography | Raised off the grid in Idaho, she first entered a classroom at seventeen, and paid for it with her family.
The Diary of a Young Girl | Anne Frank | biography history 14-17 | Two years in hiding in Amsterdam, recorded by a funny, impatient girl who meant to be a writer.
A Brief History of Time | Stephen Hawking | science | Black holes, the big bang and the direction of time, explained with a single equation.
Thinking, Fast and Slow | Daniel Kahneman | science business wellbeing | A psychologist’s tour of the shortcuts that our minds take, and where they reliably lead us wrong.
Meditations | Marcus Aurelius | philosophy classics | An emperor’s private reminders to be patient, be useful and get out of bed.
Prisoners of Geography | Tim Marshall | society history | How mountains, rivers and ice-free ports limit what governments can choose.
Entangled Life | Merlin Sheldrake | nature science | Fungi solve mazes, feed forests and steer ants, and make the idea of an individual look shaky.
Salt, Fat, Acid, Heat | Samin Nosrat | cooking | Four things to understand about any dish, after which recipes become suggestions.
The Story of Art | E. H. Gombrich | art history | From cave walls to modern studios, told as a chain of problems that artists set themselves.
In Patagonia | Bruce Chatwin | travel | A scrap of old hide in a grandmother’s cabinet starts a walk among exiles at the far end of the Americas.
The Elements of Style | William Strunk Jr.;E. B. White | education | A very short book of firm advice on writing plain English.
The Waste Land | T. S. Eliot | poetry classics | Voices from pubs, offices and old books drift through London after the Great War.
`;
