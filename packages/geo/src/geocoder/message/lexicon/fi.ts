import type { Lexicon } from './en';

export const fi: Lexicon = {
  pickup: `nout* noud* hae haen haet* haette* hakea hakee hakem* hakek* hakis* haku hakuosoit* hakupaik* lähtö* kyytiin lastataan lähtee lastaus`,
  dropoff: `toimit* vie vien viet* vied* viek* viemä* vien(ti|nin)* veis* tuo tuod* tuok* tuot tuot(ko|han|te|teko|ava|avaksi) tuoma* tuois* toisit* tuonti tuua
    viiä pitäis(i|)_(saada|mennä) menossa purku* kohde* määränpää* perill(e|ä) lähetä lähettäkää kuljeta kuljettaa kuskata roudata (se|ne)_menee
    pitäs_(saada|mennä) menee jättö`,
  sender: `myyj* lähettäj*`,
  recipient: `ostaj* vastaanottaj* saaja*`,
  from: `mistä`,
  to: `mihin minne`,
  come: `tule tul(la|kaa|ko|etko|kaahan) tuu tuut* tervetuloa mene menkää mennä menkö aja ajakaa ajako`,
  moving: `muutto* muutan muutamme muutetaan muuttaa muuttamassa`,
  goods: `sohv* kaap* kaappi* pöy(tä|dä)* sän(ky|gy)* tuoli* lipasto* hylly* kirjahylly* (pesu|tiski)kone* jääkaap* pakasti* patja* matto* tavara* kama*
    laatik* paket* lava* pyörä* piano* telkkari* nojatuoli* kalust* huonekalu* kuorma*`,
  lies: `löyty* sijait* odottaa (se|ne)_(on|ovat)_(nyt|tällä_hetkellä) haettavissa`,
  address: `osoit* osot* os käyntiosoit* katuosoit* paik(ka|kaan|asta) varasto* kohdalla toimipis* toimitil* (mun|minun|meidän|oma)_(osoite|osote)`,
  number: `nro no nr numero* talon_numero talonumero* talo talo(ssa|on|sta)`,
  town: `postitoimipaikka toimipaikka kaupunki paikkakunta kunta sijainti`,
  corner: `kulma* risteys* risteyks* nurka*`,
  be: `on o oo ole oon olen oli ollut ovat olemme ollaan olekaan ookaan onkin olikin onko onks olisi ois`,
  there: `sinne siellä siel sieltä siihen siitä tänne täällä täält* tuonne tonne tuohon tohon tuolla siinä`,
  filler: `se sen sitä ne niitä tämä tää tän toi mä minä mun minun me meidän meiän sun sinun sä enää jo vielä ihan vain pliis kiitos tarkka mitään pois kannata
    kyllä joo juu ok siis eli ku kun just vaikka suoraan keskusta* fi fin suomi halua* käytä edelleen voi saa pitää elikkä(s|) no_nii`,
  home: `koti koti(in|osoite|osoitteeseen) koto(na|a) himaan himassa asun asu asuta asuu asumme asutaan asun(to|non|nosta|toon) kämp* luon(a|ani|ta) meille meiltä meillä
    kotiosoit* (mun|minun|meidän|oma)_(osoite|osote) osoitteeni osoitteemme`,
  work: `töi(ssä|hin|stä|s) työ(osoit|paik|maa)* työskentel* duuni* toimisto* konttori* koulussa salilla kylässä mökillä opiskelen
    päiväko(ti|di)* lääkäri* koulu* palaveri*`,
  aside: `pysäkö* parkk* parkis* jätä_auto sisäänkäyn* käynti sisäänajo ajo
    terveisiä itse_asun asun_itse palautus* pääkonttori* postiosoite (auton|pakun)_(voi|saa|voit)*`,
  bought: `ostin ostettu ostettiin ostimme kävin olin`,
  billing: `laskutus* lasku laskun laskut laskuosoit* maksaja* kuitti kuitin`,
  closing: `terveisin terv t yst_terv ystävällisesti yt`,
  company: `oy oyj ky tmi ry y_tunnus myymälä* liike`,
  not: `ei en emme eikä älä älkää elä ei_tarvi* unohda unohtakaa et ethän ette ettehän unohtaa poista poistakaa`,
  cannot: `(en|ei|emme)_(voi|pääse|ehdi|pysty) ei_(ole|oo)_ketään kiinni suljettu remontissa kuin`,
  wrong: `väärä* virheelli* ei_(käy|käykään|sovi|onnistu|toimi|pidä_paikkaansa) ei_(ole|oo)_(enää_|)(voimassa|oikea|oikein|käytössä) ei_enää_(käy|päde)
    vanhentun* peru(ttu|untui|taan) sijaan sijasta tilalle asemesta ei_pidä_enää_paikkaansa ei_onnistukaan unohda unohtakaa`,
  old: `vanha vanha(an|sta|ssa|n|lta|lle) entin* entis* edelli* aiempi aikaisempi ent`,
  formerly: `asui(n|mme|) asuttiin oli_ennen ennen_oli aiemmin aikaisemmin viimeksi viime_kerralla`,
  moved: `muuti(n|mme) muutti muutettiin muuttanut muuttaneet muutettu siirretty siirsin siirtynyt muuttanu`,
  fresh: `uusi uus uute(en|na) uude* nykyi* nykyään nyt oikea* oikee tällä_kertaa`,
  correction: `eiku eikun eikä_kun ei_ku ei_kun ei_vaan ei_se_on korjau* korjaan korjat* tarkoitin tarkotin piti_(olla|kirjoittaa|sanoa) pitää_olla väärin typo*
    kirjoitusvirhe* näppäilyvirhe* sittenkin sittenki muutos muuttu(i|u|nut) vaihtu(i|u|nut) vaihde(taan|ttu) vaihda päivitys mieluummin mielummin onkin olikin
    ai_ei oikeesti oikeasti pitäis(i|)_olla`,
  apology: `sori sorry anteeksi anteeks siis oho hups oops äh tai_siis odota oota hetkinen vittu perkele hitto voi_ei äääh hmm ai`,
  swap: `toisinpäin toisin_päin päinvastoin`,
  unsure: `ehkä kai muistaakseni luultavasti varmaan en_(muista|ole_varma|oo_varma) tarkistan varmistan tjsp tms taitaa tais taisi jossain tienoilla paikkeilla
    tienoolla varma`,
  and: `ja joten niin nii koska`,
  also: `myös sekä lisäksi sitten sit sitte lopuksi ensin matkalla samalla toinen`,
  but: `mutta mut`,
  rather: `vaan`,
  or: `tai vai joko vaihtoehto*`,
  if: `jos ellei mikäli muuten paitsi`,
  code: `(|ovi|oven|alaoven|ulko-oven|portti|rappu|summeri|hissi|nouto|pin-|pin)koodi(|lla|na|ksi) ovik summeri pin näppäile`,
  door: `oven alaoven ulko-oven portin rapun hissin pihan (ovi|portti)_(aukeaa|aukee|avautuu)`,
  key: `risuaita ruutu tähti`,
  floor: `krs kerros kerrokse*`,
  ordinal: `ensimmäi* eka* toinen toise* toka* kolma* neljä(s|n)* viide(s|n)* kuude(s|n)* seitsemä(s|n)* kahdeksa(s|n)* ylin ylimm* alin alimm*`,
  access: `hissi* tavarahissi* (sisä|taka)piha* piha(lle|lla|lta|an|ssa|sta|n) porttikong* porti(sta|lle|lla|n) portti puomi* (taka|sivu|ala|pää|ulko|nosto)ov*
    ove(lle|lta|lla|sta) oven_(eteen|edessä|taakse|viere*) ove(ssa|s)_(lukee|nimi) ovikello* ovipuheli* ovisummeri* summeri* summerissa_lukee lastaus* laituri*
    sisäänkäyn* kellari(ssa|sta|in) ullak* autotalli* aula(an|ssa|sta) katutaso* portaat portaita pysäkö* parkk* avai(n|met|men) vahtimestari* kysy varo naapuril*
    (ykkös|kakkos|kolmos|nelos|vitos|viitos|kutos|kuutos|pohja|katu)kerro* ((punai|keltai|sini|valkoi)nen|harmaa|vihreä|ruskea)_(|puu|tiili|kerros|omakoti|rivi)(talo|ovi)`,
  call: `soita soittakaa soitathan soitto soittaa`,
  when: `kun ku ennen saapue*`,
  contact: `yhteyshenkilö* yhteyshlö yht_hlö kysy ovessa summerissa lukee summeri ovikello(ssa|)
    vastaanottaja* vastaanottaa lähettäjä vastassa paikalla tilaaja ottaa_vastaan olen oon summeria`,
  day: `tänään huomenna huomen ylihuomenna (maanantai|tiistai|keskiviikko|torstai|perjantai|lauantai|sunnuntai)(na|) aamulla (aamu|ilta)päivällä illalla
    (yhde|kahde|kolme|neljä|viide|kuude|seitsemä|kahdeksa|yhdeksä|kymmene)lt(a|ä)`,
  clock: `klo kello kl`,
  beforeHour: `ennen noin viimeistään aikaisintaan`,
  afterHour: `jälkeen mennessä aikaan aikoihin maissa välillä asti`,
  measure: `eur euro* ege* kg kilo* cm mm km m2 m3 metri* kpl tuuma* litra* min minuut* tunti* tunnin`,
  counted: `säkki* kassi* kolli* henkil* hengen mies* kantaja* päivä* viiko* vuo(tta|den) istut* ovea`,
  reference: `tilaus* tilauks* viite* lasku laskun* seuranta* lähetystunnus y-tunnus tili tilinumero tilille asiakasn* tuoten* (tuote|alennus|ale)koodi fax faks*`,
  postcode: `postinumero postinro`,
  helpDesk: `asiakaspalvelu* vaihde`,
  sale: `ollut säilyt* ostettu myydään myyn hinta maksan tarjoan paljonko maksaa maksaisi*`,
  header: `lähettäjä vastaanottaja lähetetty päiväys`,
  wrote: `kirjoitti alkuperäinen_viesti välitetty_viesti`,
  abbreviation: `os puh nro as yst terv esim klo kl ent pl`,
  nearby: `vastapää* viere* lähellä lähelle takana ohi kautta sama_(talo|rakennus)_kuin näet`,
  change: `vaihda vaihtaa vaihtakaa vaihtaisit* vaihtu(i|nut) muuta muuttakaa muuttunut korjaa korjata muuttuu vaihtuu`,
  past: `oli olivat ennen jo eilen viime viimeks`,
  hour: `(yhde|kahde|kolme|neljä|viide|kuude|seitsemä|kahdeksa|yhdeksä|kymmene)n`,
  caveat: `peruut* peru perun perum* perut* perua peruu* peruin perui* (annetaan|anna|antaa)_olla ilmoitan ilmotan palaan_asiaan lykä* puolet loput jäihin
    muutin_mieleni muualle myi tarpeet* (en|ei|emme)_(tarvitse|tarvii|tarvita)kaan`,
  recorded: `lukee luki näkyy näyttää merkitty ilmoitin annoin laitoin kirjoitin sanoin profiili* järjestelmä* tiedoissa* navigaattori* kirjoilla vahingossa`,
  flat: `asunto as rappu`,
  named: `nimi nimeni nimellä sukunimi ove(ssa|s)_(lukee|nimi) summerissa_lukee`,
  qualifier: `vanha uusi iso pieni pohjoinen eteläinen itäinen läntinen`,
  smallTalk: `kiit* hyv(ä|ää|in) kiva* mukav* hieno* ihana* sovittu nähdään heippa moro päivää huomenta iltaa pahoit* kysymyk* kunno* kunto* käytet* käytö* uuden*
    naarmu* tahr* kolhu* jälki* ehjä* siisti* puhda* pest* toimii toimiva* paina* paino* raska* kevy* iso pieni koko(a|inen) mitat levey* korkeu* puu(ta|inen) lasi*
    nahka* metalli* väri* valkoi* musta jalat savut* lemmik* vapaa* varat(tu|a) varau* jäljellä myynnissä särky* mahtu* puret* purka* osi(in|ssa|na) ruuv* irti irro*
    muka(an|na) kuuluu maks* käte(inen|is*) kortil* raha* mobilepay* tilisiir* takuu* kanta* kanto* kanne* aut(an|taa|amme|etaan) apu(a|na|un) pak(at|ka)*
    liin(at|oja) työkalu* trukki* perälau* varova* paku* koir* kissa* vauva* koput* kapea jyrkkä liuka* lum(i|et|ta) viest* sähköpost* puheli* seura(a|ta|nta*)
    arvioi* arkipäiv* aika(a|taulu*|) milloin monelta jousta* auki valmii* valmis lahja* yllätys kuv(a|at|ia|issa) hinna* ilmoit(a|tele|tattehan) jätä jättää
    terassi* kuisti* allekirj* tarvita vastassa nukkuu halpa halvalla vesi kuusi vilt* myöh* porras`,
  other: `moi moikka hei terve selvä puh* p gsm mobilepay asiakas myynti no_niin no ei_(kiirettä|haittaa|hätää|ongelmaa|se_mitään) (älä|älkää)_(unohda|unohtako)
    kysy_(lisää|jos|vaan|rohkeasti) toimitusjohtaja toimitusmaksu* toimituskulu* lähden jos_(sopii|käy|onnistuu|mahdollista|haluat|viitsit|ehdit|vaan) tilaan
    tilasin kuljetu* mahdolli* onnistu(u|uko|isi|isiko) ei_muuta (anteeksi|sori)_(että|kun|ku) kuski* kuljettaj* tiedoksi kiitti käy hyvin sopii itse ite hän mie
    sie mulle mulla sulle sulla te teidän tässä täs voin voit voit(te|ko|teko|teks) voisit(|ko|te|teko) saat pitäis(|i) täytyy tarvi(i|s|tsen|tsisin|tsisimme)
    tulee olis pitäs huom hienoa loistavaa mahtavaa jos_ehtii`,
};
