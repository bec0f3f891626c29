import { list, type Vocabulary } from './vocabulary';

export const estonian: Vocabulary = {
  names: [
    {
      given:
        list(`Mara, Liis, Kadri, Triin, Maarja, Piret, Anu, Kärt, Eliise, Helmi, Signe, Tuuli, Merike, Õie, Külli,
        Reet, Epp, Salme, Birgit, Hedi, Mart, Priit, Tõnis, Rein, Urmas, Siim, Joosep, Kaarel, Madis, Aivar, Ülo,
        Taavi, Lauri, Kristjan, Peeter, Heiki, Jüri, Rasmus, Oliver, Märten`),
      family:
        list(`Ilvesmaa, Kasemets, Lepasaar, Rannaste, Põldoja, Kuusemäe, Järvesalu, Tammeorg, Pärnaste, Sõõrumets,
        Kivisild, Männiste, Allikvee, Laanepõld, Vahtrik, Õunaste, Rebasmaa, Kurvitsa, Haavasalu, Toomsalu, Nurmela,
        Saarepera, Metsaveer, Jõgiste, Pihlakas, Lõokene, Ojaveski, Sarapik, Kadakmaa, Niinemets, Välimets, Aasaküla,
        Raudoja, Liivamägi, Soosaare, Künnapõld, Härmaste, Tuulemäe, Luigela, Paekalda, Roosioja, Kalmuste, Vesiloo,
        Merivald, Uibomaa, Remmelgas, Kanarbik, Angervaks, Põhjala, Hallikivi`),
    },
  ],
  publishers: list(
    'Kirjastus Põhjatuul, Sulg ja Tint, Kadakamarja, Hämariku Raamat, Väike Majakas, Paekivi Press',
  ),
  words: {
    adjective:
      list(`vaikne, viimane, kadunud, talvine, valge, pikk, unustatud, võõras, sinine, külm, salajane, tühi,
      kuldne, hiline, esimene, kauge, punane, habras, igavene, väike, metsik, nähtamatu, soolane, varajane, kummaline,
      hall, helge, öine, sügisene, magav, põlev, uppunud, laenatud, lukustatud, rahutu, kolmas, kibe, õrn, tume, härmas`),
    noun: list(`valgus, rand, maja, suvi, kiri, saar, aed, tuul, sild, jõgi, mets, öö, lumi, tee, linn, laul, vari,
      sadam, peegel, aken, torm, udu, kell, võti, uks, järv, laev, rong, tuba, hommik, õhtu, lubadus, pärandus, saladus,
      külaline, tütar, poeg, õde, vend, naaber, rändaja, tunnistaja, majakas, veski, raba, kaev, päevik, tants, pidu,
      unenägu, mälestus, vaikus, teekond, jaam, turg, õunapuu, sookurg, rebane, hunt, pääsuke`),
    owner:
      list(`mere, metsa, tuule, öö, talve, kevade, sügise, vanaema, kapteni, kellassepa, õpetaja, kaluri, mõisa,
      saare, linna, jõe, kuu, päikese, vihma, lume, isa, ema, aedniku, postiljoni, arsti, õmbleja, majakavahi, mesiniku,
      kuninganna, rätsepa, põhjala, raba, hundi, ronga, tule, aja, südame, une, pagari, raamatukoguhoidja`),
    where:
      list(`Tallinnas, Tartus, Pärnus, Haapsalus, Viljandis, Narvas, Hiiumaal, Saaremaal, Kalamajas, Supilinnas,
      Kadriorus, Võrumaal, Käsmus, Ruhnus, Kihnus, Setomaal, mere ääres, metsa taga, jää all, linna serval, katuse all,
      vihma käes, enne koitu, pärast tormi, keset talve, maailma lõpus, Pariisis, Riias, Helsingis, Lissabonis`),
    crime: list('mõrv, surm, kadumine, rööv, kättemaks, varitsus, topeltmäng, vale, jälg, alibi'),
    animal: list(
      'siil, jänes, karupoeg, rebane, hiir, kass, kutsikas, konn, öökull, orav, mäger, hüljes, tigu, lohe',
    ),
    pet: list('Juss, Mimmi, Sass, Nööp, Tups, Pontu, Miina, Täpi, Ruudi, Lonni, Sädu, Kusti, Triibu, Mõmmi'),
    deed: list(`läheb kooli, otsib sõpra, ei taha magada, õpib ujuma, peab sünnipäeva, sõidab linna, leiab aarde,
      ootab jõule, küpsetab kooki, ehitab onni, läheb merele, kardab pimedat`),
    hero: list(
      `noor õpetaja, pensionil uurija, lesestunud kalur, linnast tulnud arst, endine näitleja, üksik tõlkija`,
    ),
    event:
      list(`naaseb üle paljude aastate kodukanti, leiab pööningult paki vanu kirju, pärib maja koos selle saladustega,
      saab kõne, mida ta on ammu kartnud, jääb tormi tõttu saarele lõksu, otsustab kõike otsast alata`),
  },
  storyTitles: list(`{adjective} {noun}, {owner} {noun}, {owner} {adjective} {noun}, {noun} {where},
    {adjective} {noun} {where}, {noun} ja {noun}, {owner} {noun} {where}`),
  crimeTitles: list(
    '{crime} {where}, {adjective} {crime} {where}, {owner} {crime}, {owner} {adjective} {crime}',
  ),
  childrensTitles: list(
    '{animal} {pet} {deed}, {pet} ja {adjective} {noun}, väike {animal} {deed}, {animal} {pet} {where}',
  ),
  factTitles:
    list(`{topic} algajale, {topic} igaühele, {topic} sõnas ja pildis, {topic}. Käsiraamat, {topic} eile ja täna,
    {topic}. {adjective} {noun}, {owner} {noun}. {topic}, {topic} saja küsimusega, {noun} {where}. {topic}`),
  topics: {
    history: list(
      'hansalinnad, muinasaeg, Liivi sõda, Eesti mõisad, ärkamisaeg, viikingid, laulupeod, vanad kaardid',
    ),
    biography: list('mälestused, päevikud, kirjad koju, elulood, lapsepõlvelood'),
    science: list('tähistaevas, matemaatika, aju, geenid, programmeerimine, ilm ja kliima'),
    nature: list('Eesti linnud, seened, rabad, ravimtaimed, Läänemeri, metsloomad, liblikad'),
    cooking: list('leivategu, hoidised, supid, kalaroad, taimetoit, koogid, saarte köök'),
    wellbeing: list('hea uni, jooga, meelerahu, lapse kasvatamine, saun, tervislik liikumine'),
    business: list('investeerimine, juhtimine, väikeettevõtlus, turundus, raamatupidamine'),
    hobbies: list('kudumine, aiapidamine, kalapüük, male, puutöö, mesindus, suusatamine'),
    art: list('akvarell, koorilaul, puitarhitektuur, fotograafia, rahvamustrid, džäss'),
    travel: list('väikesaared, matkarajad, Lapimaa, Itaalia, Gruusia, rongireisid'),
    society: list('demokraatia, linnaruum, ajakirjandus, Euroopa, digiriik'),
    philosophy: list('stoikud, eetika, maailma usundid, loogika, rahvausk'),
    education: list('eesti keel, soome keel, õigekiri, keemia, ladina keel'),
  },
  seriesNames: list('{owner} lood, {owner} saaga, {owner} kroonikad'),
  storyBlurbs: [
    '{hero} {event}. Lugu sellest, mida inimesed üksteisele rääkimata jätavad.',
    '{hero} {event}. Ühe aastaga muutub kõik, mida ta kindlaks pidas.',
    '{hero} {event}. Soe ja tähelepanelik raamat pikkadeks õhtuteks.',
  ],
  factBlurbs: [
    '{topic} selges keeles ja rohkete näidetega. Eelteadmisi ei ole vaja.',
    '{topic} ühtede kaante vahel: põhjalik ülevaade, mille juurde saab ikka tagasi tulla.',
  ],
  quotes: [
    'Raamat, mille laenad sõbrale ja ostad siis endale uue.',
    'Võta õhtu vabaks: pooleli seda jätta ei õnnestu.',
    'Iga ülelugemisega leiab siit midagi, mida enne ei märganud.',
    'Seda soovitame leti taga kõige sagedamini.',
    'Jääb meelde veel kauaks pärast viimast lehekülge.',
  ],
};
