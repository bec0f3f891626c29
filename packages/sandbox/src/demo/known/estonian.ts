/** Title | author | genres and age band | description | series and number. The best known come first. */
export const estonianTitles = `
Tõde ja õigus I | A. H. Tammsaare | classics fiction | Andres tuleb noore naisega Vargamäele, et teha soost põld. Maa paneb vastu ja naaber Pearu veel rohkem. | Tõde ja õigus 1
Kevade | Oskar Luts | classics humour | Üks aasta Paunvere kihelkonnakoolis: Tootsi tembud, Kiire saapanööbid ja Arno esimene südamevalu. | Tootsi lood 1
Rehepapp | Andrus Kivirähk | fiction fantasy humour | Porine november külas, kus kratid tassivad mõisast vara ja vanapaganat petetakse sõstardega. Ainult armastuse vastu ei aita ükski nõks.
Mees, kes teadis ussisõnu | Andrus Kivirähk | fiction fantasy | Leemet oskab veel madudega rääkida, aga mets jääb aina tühjemaks. Naljakas ja kurb lugu sellest, mis tunne on olla viimane.
Libahunt | August Kitzberg | classics poetry | Tormisel õhtul võetakse Tammarule võõras laps. Tiinast kasvab neiu, kelle vabadust küla andeks ei anna.
Keisri hull | Jaan Kross | classics historical-fiction | Parun Timotheus von Bock lubas keisrile alati tõtt rääkida ja pidas sõna. Tema naisevend paneb tagajärjed päevikusse kirja.
Kuritöö ja karistus | Fjodor Dostojevski | classics fiction | Vaene üliõpilane proovib kirvega järele, kas tema teooria peab paika. Südametunnistus ja uurija jõuavad temani peaaegu ühel ajal.
Sipsik | Eno Raud | children 0-5 | Mart õmbleb õele sünnipäevaks kaltsunuku, kes tuleb välja veidi viltu ja hakkab kohe rääkima.
Apteeker Melchior ja Oleviste mõistatus | Indrek Hargla | crime historical-fiction | Tallinn, 1409. Toompeal tapetakse ordurüütel ja linna apteeker märkab seda, mis kohtufoogtil kahe silma vahele jääb. | Apteeker Melchior 1
Väike prints | Antoine de Saint-Exupéry | classics children 6-9 | Kõrbesse kukkunud lendur kohtab poissi, kes on jätnud oma planeedile kolm vulkaani ja ühe roosi.
Seltsimees laps | Leelo Tungal | biography fiction | Ema viiakse ära ja väike Leelo lubab olla hea laps, et ta tagasi tuleks. Viiekümnendate Eesti lapse silmade kõrguselt.
Nimed marmortahvlil | Albert Kivikas | classics historical-fiction | Tartu koolipoisid lähevad otse klassist Vabadussõtta. Henn Ahas peab enne otsustama, kelle poolel ta üldse on.
Kõrboja peremees | A. H. Tammsaare | classics romance | Anna naaseb linnast isatallu ja tahab peremeheks just Katku Villut. Ühe suve lugu järve, metsa ja uhkusega.
Harry Potter ja tarkade kivi | J. K. Rowling | fantasy children 10-13 | Trepialuses kapis elav poiss saab kirja koolist, kus õpetatakse võlumist, ja kuuleb, et ta on juba ammu kuulus. | Harry Potter 1
Meister ja Margarita | Mihhail Bulgakov | classics fantasy | Saatan saabub kaaskonnaga Moskvasse, kus temasse ei usuta. Üks naine on armastatu nimel valmis nõiaks hakkama.
Naksitrallid | Eno Raud | children adventure 6-9 | Muhv, Kingpool ja Sammalhabe saavad tuttavaks jäätisekioski juures ja peavad peagi terve linna kassidest päästma.
Puhastus | Sofi Oksanen | fiction historical-fiction | Vana Aliide leiab oma õuelt võõra tüdruku. Kahel naisel on rohkem ühist, kui kumbki tunnistada julgeb.
Piiririik | Tõnu Õnnepalu | fiction | Noor idaeurooplane kirjutab Pariisist kirju võõrale, et üles tunnistada midagi, mida ehk ei juhtunudki.
Toomas Nipernaadi | August Gailit | classics romance | Igal kevadel läheb ta kandlega teele, lubab tüdrukutele kuningriike ja kaob enne esimest lund.
Pipi Pikksukk | Astrid Lindgren | children humour 6-9 | Maailma kõige tugevam tüdruk elab koos hobuse ja ahviga ning ütleb endale ise, millal on aeg magama minna.
Tõde ja õigus II | A. H. Tammsaare | classics fiction | Indrek jõuab Tartusse härra Mauruse kooli, kus õpitakse ladina keelt ja kaotatakse lapsepõlveusk. | Tõde ja õigus 2
Tõde ja õigus III | A. H. Tammsaare | classics fiction | 1905. aasta tõmbab Indreku koosolekutele ja tänavale. Mõisad põlevad ning kodus ootab haige ema. | Tõde ja õigus 3
Tõde ja õigus IV | A. H. Tammsaare | classics fiction | Noore vabariigi pealinnas tehakse kiiret raha. Indreku ja Karini abielu ei pea sellele tempole vastu. | Tõde ja õigus 4
Tõde ja õigus V | A. H. Tammsaare | classics fiction | Indrek tuleb Vargamäele tagasi kraavi kaevama. Vanad naabrid on väsinud, aga jõgi on ikka süvendamata. | Tõde ja õigus 5
Suvi | Oskar Luts | classics humour | Toots saabub Venemaalt mõisavalitseja kuues ja avastab, et isatalu vajab tööd ning Teele vastust. | Tootsi lood 2
Tootsi pulm | Oskar Luts | classics humour | Paunveres peetakse pulmi, mis ähvardavad mitu korda ära jääda. Kiir annab selleks oma parima. | Tootsi lood 3
Nukitsamees | Oskar Luts | children classics 6-9 | Kusti ja Iti pääsevad metsamoori juurest ning võtavad kaasa väikese sarvilise poisi, kellest tuleb inimene kasvatada.
Põrgupõhja uus Vanapagan | A. H. Tammsaare | classics fiction | Vanapagan tuleb maa peale tõestama, et tööga on võimalik õndsaks saada. Kaval-Ants võtab ta heameelega rentnikuks.
Ma armastasin sakslast | A. H. Tammsaare | classics romance | Eesti üliõpilane armub paruni lapselapsesse ega saa lahti tundest, et seisab ikka veel mõisa ukse taga.
Kolme katku vahel | Jaan Kross | classics historical-fiction | Voorimehe pojast Balthasar Russowist saab pastor ja kroonik, kes püüab Liivi sõja ajal tõtt kirjutada.
Wikmani poisid | Jaan Kross | classics fiction | Ühe Tallinna eragümnaasiumi klass teeb oma viimaseid vempe, teadmata, kui vähe on rahuaega jäänud.
Paigallend | Jaan Kross | fiction historical-fiction | Ullo Paerand oli loodud kõrgelt lendama. Sajand pani ta kohvreid valmistama.
Professor Martensi ärasõit | Jaan Kross | fiction historical-fiction | Kuulus õigusteadlane sõidab rongiga Pärnust Peterburi poole ja peab teel iseenda üle kohut.
Sügisball | Mati Unt | classics fiction | Kuus inimest elavad Mustamäe paneelmajades üksteisest mõne seina kaugusel ega kohtu peaaegu kunagi.
Hüvasti, kollane kass | Mati Unt | classics young-adult 14-17 | Koolipoiss Aarne elab tädi juures üüril ja peab väikekodanluse vastu oma esimest sõda.
Ekke Moor | August Gailit | classics adventure | Rannaküla poiss läheb laia ilma rahutust välja kõndima. Eneken jääb ootama.
Karge meri | August Gailit | classics fiction | Hülgeküttide saarel otsustab meri, kes tuleb kevadel koju ja kes kellele naiseks läheb.
Mahtra sõda | Eduard Vilde | classics historical-fiction | 1858. aasta suvel loevad talupojad uut seadust teisiti kui mõisnikud ja lähevad teivastega õigust nõudma.
Mäeküla piimamees | Eduard Vilde | classics fiction | Mõisahärra pakub Tõnu Prillupile kaupa, mille hinnaks on tema noor naine. Mari arvamust küsitakse liiga hilja.
Pisuhänd | Eduard Vilde | classics poetry humour | Ärimehest väimees vajab kirjanikukuulsust ja vaene kirjanik pruuti. Tehing näib alguses mõlemale kasulik.
Tasuja | Eduard Bornhöhe | classics historical-fiction adventure | Vaba talumehe poeg Jaanus kaotab kodu ja astub Jüriöö ülestõusu etteotsa.
Kalevipoeg | Friedrich Reinhold Kreutzwald | classics poetry | Kakskümmend lugu vägimehest, kes künnab maad, kannab laudu üle Peipsi ja langeb omaenda mõõga läbi.
Eesti rahva ennemuistsed jutud | Friedrich Reinhold Kreutzwald | classics children 6-9 | Kullaketrajad, Põhja konn ja vaeslapse käsikivi: muinasjutud, millega on üles kasvanud palju põlvi.
Hingede öö | Karl Ristikivi | classics fiction | Pagulane astub vana-aastaõhtul Stockholmis lahtisest uksest sisse ja satub majja, mille toad ei saa otsa.
Väike Illimar | Friedebert Tuglas | classics fiction | Mõisaõu, tiigid ja viinaköök viieaastase poisi pilgu läbi, kelle jaoks iga päev on pikk nagu aasta.
Seitsmes rahukevad | Viivi Luik | classics fiction | Laps kõnnib vanaemaga tühjaks jäänud talude vahel ja usub kõike, mida raadio räägib.
Ajaloo ilu | Viivi Luik | fiction | 1968. aasta augustis sõidab noor naine Riiga skulptorile poseerima, samal ajal kui tankid liiguvad Praha poole.
Varjuteater | Viivi Luik | fiction travel | Lapsena nähtud pilt Colosseumist viib pool sajandit hiljem Rooma elama.
Hõbevalge | Lennart Meri | history travel | Rännak läbi ürikute, rahvalaulude ja meresõidujuttude, otsimaks kohta, kuhu päike kord maha kukkus.
Jäine raamat | Juhan Smuul | travel classics | Päevik pikalt merereisilt Antarktikasse, täis tuult, koduigatsust ja muhedaid laevakaaslasi.
Mandala | Tõnu Õnnepalu | fiction | Kirjanik, vana külakirik ja mõned kassid. Vaikne raamat sellest, kuidas üks paik koduks saab.
Paradiis | Tõnu Õnnepalu | fiction | Seitsme päevaga jutustatud mälestus ühest Hiiumaa külast ja selle viimastest elanikest.
Ivan Orava mälestused | Andrus Kivirähk | humour fiction | Sepp Orav tundis isiklikult kõiki riigimehi ja mäletab täpselt, kui palju magusam oli elu eesti ajal.
Liblikas | Andrus Kivirähk | fiction historical-fiction | Estonia teatri algusaastad, jutustajaks näitleja, kes tunnistab kohe, et valetab.
Kaka ja kevad | Andrus Kivirähk | children humour 0-5 | Lühikesed lood, kus sokid munevad, lusikas hakkab mereröövliks ja pargis puhkeb ootamatu armastus.
Oskar ja asjad | Andrus Kivirähk | children 6-9 | Oskar unustab telefoni linna ja meisterdab puuklotsist uue. Sellega saab helistada triikrauale.
Lotte reis lõunamaale | Andrus Kivirähk | children adventure 6-9 | Koeratüdruk Lotte asub teele, et viia parvest maha jäänud linnupoeg soojale maale.
Sirli, Siim ja saladused | Andrus Kivirähk | children 6-9 | Selles majas on igaühel oma salajane unistustemaa, isegi kojamehel harjakapis.
Apteeker Melchior ja Rataskaevu viirastus | Indrek Hargla | crime historical-fiction | Kolm inimest on näinud samas majas kummitust ja kõik kolm on surnud. Melchior ei usu kokkusattumusi. | Apteeker Melchior 2
Apteeker Melchior ja timuka tütar | Indrek Hargla | crime historical-fiction | Linna taga rünnatakse noort kaupmeest, kes ärkab mäluta. Ainus tunnistaja on tüdruk, kellega keegi ei räägi. | Apteeker Melchior 3
Apteeker Melchior ja Pirita kägistaja | Indrek Hargla | crime historical-fiction | Pooleli kloostri müüride vahel kaotab nunn kõnevõime ja lume alt leitakse laip. | Apteeker Melchior 4
Kadri | Silvia Rannamaa | young-adult classics 10-13 | Keldrikorteris elav tüdruk hakkab haiglas päevikut pidama ja tema elu võtab tasapisi uue suuna.
Kasuema | Silvia Rannamaa | young-adult classics 10-13 | Kadri läheb internaatkooli, kus tuleb õppida sõprust, enda eest seismist ja andeksandmist.
Arabella, mereröövli tütar | Aino Pervik | children adventure 10-13 | Piraadilaeval kasvanud tüdruk armastab oma isa ja hakkab aru saama, millega isa leiba teenib.
Kunksmoor | Aino Pervik | children 6-9 | Väikesel saarel elab nõid, kes tunneb kõiki ravimtaimi. Ühel päeval uhub torm randa kapten Trummi.
Pokuraamat | Edgar Valter | children nature 6-9 | Need ei ole mättad, vaid pokud. Puuko metsatalus õpivad nad, kuidas loodusega viisakalt läbi saada.
Jussikese seitse sõpra | Silvi Väljal | children 0-5 | Jussike tahaks, et alati oleks pühapäev, ja käib teel sinna läbi kõik nädalapäevad.
Agu Sihvka annab aru | Jaan Rannap | children humour 10-13 | Seletuskirjad koolipoisilt, kes tahtis iga kord ainult head ja peab nüüd kõik ausalt ära rääkima.
Nullpunkt | Margus Karu | young-adult 14-17 | Johannes pääseb eliitkooli ja leiab end klassi põhjast. Ta otsustab oma elu plaanipäraselt ümber teha.
Minu Eesti | Justin Petrone | biography travel humour | New Yorgi noormees armub eestlannasse ning peab harjuma süldi, sauna ja vaikimisega.
Musta pori näkku | Mihkel Raud | biography art | Kaheksakümnendate Eesti rokkmuusika lava tagant nähtuna, ilustamata ja väga valjult.
Litsid | Mart Sander | historical-fiction | Tallinna peenes salongis vahetuvad sõja-aastatel mundrid, aga naised peavad iga võimuga ellu jääma.
Serafima ja Bogdan | Vahur Afanasjev | fiction historical-fiction | Peipsi vanausuliste külas kannavad õde ja vend aastakümneid kaasas üht kättemaksu.
Kooparahvas läheb ajalukku | Mihkel Mutt | fiction | Ühe kunstiklubi alalised külalised elavad üle riigikorra vahetuse, igaüks omal moel.
Katkuhaud | Ene Mihkelson | fiction historical-fiction | Metsavenna tütar käib vana tädi jutul, et teada saada, kes tema isa ära andis.
Rahvusvaheline mees | Mihkel Mutt | fiction humour | Äsja vabanenud riigi välisministeeriumis õpitakse diplomaatiat käigu pealt.
Tolm ja tuli | Betti Alver | poetry classics | Selge vormi ja uhke hoiakuga luuletused, mis ei lepi ühegi pooliku tõega.
Sonetid | Marie Under | poetry classics | Sirelid, suvi ja varjamatu elurõõm: esikkogu, mis tegi omal ajal palju kära.
Vari | Juhan Liiv | classics fiction | Andekas külapoiss Villu igatseb valguse järele ajal, mil selle eest võib peksa saada.
Idioot | Fjodor Dostojevski | classics fiction | Vürst Mõškin tuleb Peterburi tagasi, usub igaühest parimat ja ajab sellega kõik segamini.
Vennad Karamazovid | Fjodor Dostojevski | classics fiction | Kolm venda, tapetud isa ja küsimus, kas ilma Jumalata on kõik lubatud.
Valged ööd | Fjodor Dostojevski | classics romance | Üksik unistaja kohtab kanali ääres nutvat neiut ja on neli ööd õnnelik.
Anna Karenina | Lev Tolstoi | classics romance | Anna valib armastuse ja kaotab koha seltskonnas. Levin otsib samal ajal maal, mille nimel elada.
Läänerindel muutuseta | Erich Maria Remarque | classics historical-fiction | Terve klass läheb õpetaja õhutusel sõtta. Paul jutustab, mis neist kaevikus järele jääb.
Kolm sõpra | Erich Maria Remarque | classics romance | Kolm rindekaaslast peavad autotöökoda ja hoiavad kokku, kui üks neist armub haigesse neiusse.
Vanamees ja meri | Ernest Hemingway | classics adventure | Pärast kaheksakümmend nelja tühja päeva saab vana kalur konksu otsa oma elu suurima kala.
Sada aastat üksildust | Gabriel García Márquez | classics fiction | Buendíate suguvõsa rajab džunglisse linna, kus imed on argised ja nimed korduvad nagu saatusedki.
Kääbik | J. R. R. Tolkien | fantasy adventure 10-13 | Mugavust armastav Bilbo läheb taskurätikuta kodunt välja, et aidata päkapikkudel lohelt varandus tagasi võtta.
Harry Potter ja saladuste kamber | J. K. Rowling | fantasy children 10-13 | Sigatüüka seinte seest kostab sosinat ja õpilased kivistuvad üksteise järel. | Harry Potter 2
Harry Potter ja Azkabani vang | J. K. Rowling | fantasy children 10-13 | Võlurite vanglast on põgenenud mees, kes teab Harry vanemate kohta rohkem kui keegi teine. | Harry Potter 3
Vennad Lõvisüdamed | Astrid Lindgren | children fantasy 10-13 | Kaks venda kohtuvad taas Nangijalas, kus on lõkete ja muinasjuttude aeg ning üks org vajab vabastamist.
Röövlitütar Ronja | Astrid Lindgren | children adventure 10-13 | Ronja sõbruneb vaenlase pojaga ja kolib suveks metsa, sest isad ei oska leppida.
Bullerby lapsed | Astrid Lindgren | children 6-9 | Kolm talu, kuus last ja aasta täis vähipüüki, heinas magamist ja piparkooke.
Karupoeg Puhh | A. A. Milne | children classics 0-5 | Väikese aruga karu ja tema sõbrad otsivad mett, põhjanaba ja kadunud saba.
Muumitroll | Tove Jansson | children fantasy 6-9 | Muumiorus on uks alati lahti, olgu tulemas komeet, võlur või lihtsalt talv.
Mees nimega Ove | Fredrik Backman | fiction humour | Torisev lesk tahaks rahus surra, aga uued naabrid ei oska isegi haagisega tagurdada.
Lumememm | Jo Nesbø | crime | Esimese lumega kaob Oslos naine ja tema õuele ilmub lumememm, nägu maja poole.
Mõrv Idaekspressis | Agatha Christie | crime classics | Rong jääb lumme kinni, üks reisija on surnud ja kõigil teistel on liiga hea alibi.
Düün | Frank Herbert | science-fiction | Kõrbeplaneedil, kus vesi on kallim kui kuld, saab hertsogi pojast prohvet vastu tahtmist.
Solaris | Stanisław Lem | science-fiction classics | Mõtlev ookean saadab uurijatele külalisi, kelle ta on leidnud nende mälust.
Sapiens | Yuval Noah Harari | history science | Kuidas üks tähtsusetu ahviline õppis ühiseid lugusid uskuma ja võttis planeedi üle.
Puude salapärane elu | Peter Wohlleben | nature science | Metsaülem selgitab, kuidas puud toitu jagavad, üksteist hoiatavad ja järglasi kasvatavad.
Aatomharjumused | James Clear | wellbeing business | Praktiline juhend, kuidas teha hea harjumus nii väikeseks, et seda on raske vahele jätta.
`;
