import type { Story } from './story';

export const englishStory: Story = {
  language: 'en',
  title: 'The Winter Crates',
  notice: 'This is a demo shop. Each of its English e-books holds this story, which was written for it.',
  chapters: [
    {
      title: 'The ferry',
      note: 'The old quay, on the north side. The new one had been promised for nineteen years.',
      text: `The first boat of the year came in on a Tuesday, four days late and riding low. Half the island had found some reason to be on the quay,* and the other half was watching through curtains.
Helmi Saar kept the shop, so the cargo was her business. She stood by the winch with her list and ticked off flour, paraffin, fish hooks and a bicycle tyre that had been ordered in October by a man who had since sold the bicycle.
When the list was finished there were still three crates on the deck. They were good crates, planed and screwed rather than nailed, and each had the name of the island painted on its side in a careful schoolroom hand.
“Those aren’t mine,” she said.
“They aren’t mine either,” said the mate, “and I have carried them from the mainland, so now it is your turn.”
She had them put in the back room, between the salt and the spare oars, and meant to write to the shipping office that same evening. But the evening was taken up with people who had been without coffee since February, and the next one too. It was Sunday before she fetched a screwdriver.
The crates were full of books. They had been packed spine upwards, with socks in the gaps, and they smelled of a house where somebody had kept apples. There was no letter and no bill.`,
    },
    {
      title: 'A shelf over the salt',
      text: `She counted two hundred and twelve. There were novels, and a history of canals, and a manual of beekeeping with a bee pressed flat at the chapter on swarming. Nearly every book had been written in, always in pencil and always briefly. “Not so,” said the pencil, or “Compare page ninety,” or, once, beside a proposal of marriage, “Too soon.”
Helmi did not consider herself a reader. She put up a shelf only because the crates were wanted for potatoes, and she took down the history of canals only to see whether the shelf was level without it. At two in the morning the lamp ran dry, and she was annoyed, because they had just struck rock outside Birmingham.
The first to notice was the boy Juss, who came in for yeast and stayed until his mother came for the yeast herself.
“What do they cost?” he asked.
“They aren’t for sale. They aren’t mine.”
“Then what are they for?”
She thought about it. She had a ledger for people who owed her money, and it had some clean pages at the back. She turned it over, wrote the date and his name, and told him that if he got herring on the book he need not trouble to come home.
By midsummer she had reached the middle of the ledger from both ends, and had to send to the mainland for another.`,
    },
    {
      title: 'The pencil',
      note: 'He had been harbour master for thirty years, and had never been known to agree with a tide table.',
      text: `It was old Rebane* who began answering back. He had borrowed a book about the stars, and where the pencil said “Doubtful,” he wrote underneath, in ink, “Seen it myself, twice.”
Helmi was furious for most of an afternoon. Then the schoolteacher returned the same book with a third remark below the other two, and after that there was no stopping it. People who had not spoken since a quarrel over a net conducted long exchanges in the margins of a cookery book. The pastor was found to hold strong views on pirates.
Everyone had a theory about the pencil. The teacher said it was a professor, because of the Latin. The pastor said it was a widower, because of the socks. Juss said it was a spy, and that if you took the first letter of every remark you would get a message; he had got as far as NNCTW and was not discouraged.
Helmi had no theory, but she had noticed something. The pencil was hard on generals, and on anyone who described a sunset. It let almost everything else pass. But wherever a book mentioned an island, any island, even a tropical one, there was a small upright stroke in the margin, like a person standing on a shore.
She found forty-one of these, and told nobody.`,
    },
    {
      title: 'Enquiries',
      text: `In September she did write to the shipping office. The office replied that the crates had been paid for in cash by a carter, that the carter had retired to his daughter’s, and that the daughter had moved.
She wrote to the daughter’s parish. She wrote to a bookbinder whose label she had found inside the canals. She wrote, feeling foolish, to the society of beekeepers. Each answer took a fortnight and gave her one more address, and she pinned them over the counter in a row, where customers read them while they waited and offered advice.
The last came on the final boat before the ice. It was from the matron of a home for retired railway staff, in a town as far from the sea as the country allowed.
Miss Adele Kask, the matron wrote, had been a clerk in the timetable department for forty-four years. She was eighty-seven and perfectly clear in her mind. Her eyes had failed the winter before, and she had given instructions about her books. She had been born on the island, and taken from it at the age of six, and had always intended to go back when she had a free week.
Miss Kask wished to know whether the crates had arrived dry. She did not wish to be thanked.`,
    },
    {
      title: 'The reply',
      text: `The boat was leaving in three hours. Helmi shut the shop, which she had not done for her own wedding, and sent Juss running from door to door.
They did not thank her. They had been told not to. Instead they took down the books, one each, and copied out the margins: what the pencil had said, and what the island had said to the pencil. Rebane dictated his part standing up. The pastor asked to soften one or two things about the pirates and was refused. It came to sixty pages, in nineteen kinds of handwriting, and the mate held the boat a quarter of an hour while the last sheet dried.
Then the strait froze, and there was nothing to do but read.
The first boat of the next year came in on a Friday. There was flour, and paraffin, and a long envelope addressed in the matron’s round hand. She had read the sixty pages aloud twice, she said, and had been made to take down the following. The following ran to eighty pages. It began, “Mr Rebane cannot have seen it twice.”
At the very end there was a line that the matron had not written. It wandered a little, and it was in pencil. It asked whether the ferry still ran on Tuesdays, as the writer found that she had a free week.`,
    },
  ],
};
