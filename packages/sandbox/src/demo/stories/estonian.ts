import type { Story } from './story';

export const estonianStory: Story = {
  language: 'et',
  title: 'Kell, mis jäi seitse minutit maha',
  notice: 'See on näidispood. Igas siinses eestikeelses e-raamatus on sama, selle poe jaoks kirjutatud jutt.',
  chapters: [
    {
      title: 'Uus kellassepp',
      note: 'Raekoda ise oli ammu raamatukoguks tehtud, aga torni kohta ei öelnud keegi raamatukogutorn.',
      text: `Raekoja kell* jäi seitse minutit maha, ja nii oli see olnud kauem, kui keegi mäletas. Linn oli sellega harjunud nagu kriuksuva trepiastmega: võõras komistas, oma inimene astus üle.
Maarja tuli linna oktoobris, kaasas kaks kohvrit ja kast tööriistu. Ta üüris turu ääres endise kübarapoe, pesi aknad puhtaks ja riputas ukse kohale sildi. Esimesel nädalal toodi talle üks äratuskell ja üks vihmavari.
Torni märkas ta kohe. Ta vaatas oma käekella, siis üles, siis jälle käekella, ja tundis umbes sedasama, mida tunneb õmbleja, kui näeb võõra mantli küljes lahtist nööpi.
„Teie kell on vale,” ütles ta pagarile.
„Meie kell on meie kell,” vastas pagar ja pani saia kotti.
Sama ütlesid apteeker, postiljon ja mees, kes müüs turul õunu. Keegi ei pahandanud. Nad vaatasid teda lahkelt, nagu vaadatakse last, kes on äsja avastanud, et meri on soolane, ja tahab sellest kõigile teatada.
Maarja pidas vastu kolm nädalat. Siis läks ta raamatukokku, küsis torni võtit ja sai selle, sest kellelgi ei tulnud pähe küsida, milleks.
Üles viis sada neli astet. Kellavärk seisis klaaskapis, õlitatud ja tolmuta, ning käis nii puhtalt, et Maarja jäi mõneks ajaks lihtsalt kuulama. Viga ei olnud sel midagi. Keegi oli osutid meelega tagasi keeranud.`,
    },
    {
      title: 'Õige aeg',
      text: `Ta pani kella õigeks pühapäeva õhtul, kui turuplats oli tühi. See võttis vähem aega kui trepist üles ronimine. Koju minnes oli tal kerge ja korralik tunne, nagu oleks ta kogu linnal krae sirgeks tõmmanud.
Esmaspäeva hommikul võttis pagar leivad ahjust seitse minutit liiga vara. Koolikell helises poolele klassile keset tänavat. Apteeker, kes oli kakskümmend aastat jõudnud ukse juurde täpselt viimase löögi ajaks, seisis nüüd silla peal, võti käes, ega teadnud, kas joosta või pöörduda arsti poole.
Lõunaks oli selgunud, et linnas ei olnud kahte inimest, kes oleksid asjast ühtemoodi aru saanud. Ühed arvestasid harjumusest seitse minutit juurde, teised võtsid igaks juhuks seitse maha, ja laulukoor kogunes kolmes jaos.
Maarjale ei öelnud keegi halba sõna. Talle toodi hoopis kelli. Neid toodi seinalt ja kapi otsast, taskust ja pööningult, ning iga tooja ütles vabandavalt, et näe, see on nüüd vist katki, näitab teist aega kui torn. Õhtuks oli töökojas nelikümmend kolm kella ja kõik jäid täpselt seitse minutit maha.
Ta istus nende keskel ja kuulas tiksumist. Nii palju tööd polnud tal elu sees olnud, ja ta ei olnud kunagi tundnud end nii rumalana.`,
    },
    {
      title: 'Võtmehoidja',
      note: 'Kitsarööpmeline. Praegu on selle tammi peal jalgrattatee.',
      text: `Teisipäeval astus sisse väike vana mees, kellel ei olnud kella kaasas. Ta võttis mütsi peast, vaatas riiulid üle ja küsis, kas preili oli ülemist laagrit ka õlitanud või ainult osuteid näppinud.
Tema nimi oli Aleksander ja ta oli torni eest hoolitsenud viiskümmend üks aastat. Maarja pani teevee üles.
„Siin käis vanasti rong,”* ütles mees. „Üks kord päevas, kell kuus õhtul. Jaam oli mäe all ja turult sai sinna viie minutiga, kui hästi astuda. Kõik käisid tornikella järgi.”
„Ja siis?”
„Ja siis oli siin üks apteegiõpilane, kes pidi pealinna ära sõitma. Päriseks. Mina olin kahekümnene ja mul oli talle midagi öelda, aga ma olen aeglase jutuga. Arvutasin välja, et mul läheb umbes ööpäev.”
Ta segas teed, kuigi polnud suhkrut pannud.
„Ta jäi rongist maha,” ütles Maarja.
„Kahe minutiga. Järgmisel päeval ma ei saanud ka veel öeldud, nii et kell pidi jääma, nagu oli. Kolmandal päeval ta enam jaama ei läinudki. Ja pärast ei olnud nagu sobivat hetke tagasi keerata. Inimesed olid juba harjunud.”
„Kas te talle kunagi rääkisite?”
„Ei,” ütles Aleksander. „Me oleme viiskümmend aastat abielus olnud. Ma ootan parajat juhust.”`,
    },
    {
      title: 'Käekell',
      text: `Kolmapäeval tuli tema naine. Maarja tundis ta ära, ilma et oleks teda kunagi näinud: sirge seljaga, halli mantliga ja niisuguse pilguga, mis on harjunud milligramme kaaluma.
Ta pani letile väikese kuldse käekella ja palus rihma vahetada. Maarja võttis kella kätte ning vaatas harjumusest numbrilauda. Siis vaatas ta uuesti. See oli esimene kell selles linnas, mis näitas õiget aega.
„Isa kingitus,” ütles proua. „Sain selle koolilõpuks. Ei ole päevagi valetanud.”
„Mitte ühtegi päeva?”
„Mitte ühtegi.”
Maarja otsis sahtlist rihma ja otsis kauem, kui vaja oli. Akna taga läks postiljon, vaatas torni poole, raputas pead ja kiirendas sammu.
„Siis te ju teadsite,” ütles ta lõpuks. „Tol õhtul.”
„Ma istusin jaama taga pargis ja ootasin, kuni rong ära läheb. Kaks õhtut järjest. Oktoobris, kullake, ja õhukeste sukkadega.” Proua proovis uut rihma ja jäi rahule. „Inimene oli sada neli astet üles roninud ja terve linna aja ära rikkunud. Ma mõtlesin, et küll ta ükskord ka suu lahti teeb.”
Ta maksis, pani kindad kätte ja peatus uksel.
„Ärge talle öelge. Tal on nii hea meel, et tal on saladus.”`,
    },
    {
      title: 'Meie kell',
      text: `Samal õhtul küsis Maarja raamatukogust uuesti võtit. Raamatukoguhoidja ulatas selle üle laua, pilku tõstmata, ja võtme küljes oli paberlipik, millele keegi oli kirjutanud: „Aitäh.”
Üleval oli külm ja selge. Luugi vahelt paistsid katused, jõgi ja sirge kaskede rida seal, kus kunagi oli olnud raudtee. Ta õlitas ülemist laagrit, sest seda oli tõesti vaja. Siis võttis ta vändast kinni ja andis linnale seitse minutit tagasi.
Hommikul oli leib küps. Apteeker jõudis ukse juurde viimase löögi ajaks. Nelikümmend kolm inimest tulid oma kelladele järele ja kõik imestasid, kui hästi uus meister oli need ära parandanud. Raha ta ei võtnud, aga õunu kogunes talveks küllalt.
Kevadel jäi Aleksandri põlv haigeks ja torni võti kolis kübarapoe naela otsa. Maarja käis üleval igal pühapäeval, keeras värgi üles ja kontrollis oma käekella järgi, et viga oleks täpne.
Juunis peatus turuplatsil jalgrattur, kaart lenksu küljes. Ta vaatas telefoni, siis torni, siis jälle telefoni, ja pistis pea töökoja uksest sisse.
„Vabandage,” ütles ta, „kas te teate, et teie kell on vale?”
Maarja võttis luubi silma eest ja vaatas teda lahkelt.
„Meie kell on meie kell,” ütles ta.`,
    },
  ],
};
