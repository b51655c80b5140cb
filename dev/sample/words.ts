const list = (text: string): string[] => text.trim().split(/,\s+/);

/** What fills each slot of a phrase, from the commonest to the rarest. */
export const WORDS: Record<string, string[]> = {
  person: list(`
    Sam, Mum, Priya, Dad, Tom, Zoë, Amara, Gran, Kenji, Lucía, Omar, Niamh, Ben, Mei, Tariq, Ingrid, Kwame, Rosa,
    Dmitri, Yasmin, Callum, Noor, Søren, Aditi, Mateo, Freya, Chidi, Małgorzata, Hamish, Leilani, Thandiwe, Björn,
    Esperanza, Ravi, Siobhán, Çağla, Ignatius, Perpetua, Bartholomew, Xiomara
  `),
  task: list(`
    the report, the presentation, the budget, my inbox, the rota, the essay, the tax return, the move, the proposal,
    the interview, the laundry, the spreadsheet, the handover, the review, the lesson plan, the insurance claim,
    the visa form, the mortgage, the newsletter, the audit, the seating plan, the grant application, the stocktake,
    the prototype, the translation, the dissertation, the bibliography, the conveyancing, the probate, the errata
  `),
  place: list(`
    the office, the park, the station, the café, the gym, the market, the river, the library, the school gate,
    the supermarket, the beach, the pub, the canal, the surgery, the allotment, the cinema, the harbour, the bakery,
    the museum, the lido, the launderette, the cathedral, the reservoir, the bandstand, the lighthouse, the quarry,
    the arboretum, the viaduct, the planetarium, the velodrome, the orangery, the funicular
  `),
  pastime: list(`
    reading, running, yoga, cooking, swimming, gardening, cycling, guitar, football, drawing, choir, baking, chess,
    knitting, climbing, piano, pottery, badminton, salsa, rowing, photography, woodwork, birdwatching, kayaking,
    calligraphy, origami, fencing, beekeeping, orienteering, bookbinding, capoeira, marquetry, campanology
  `),
  food: list(`
    soup, pasta, toast, curry, pancakes, noodles, salad, pizza, porridge, dumplings, risotto, tacos, crumble, dal,
    falafel, ramen, lasagne, paella, crêpes, biryani, gnocchi, shakshuka, pierogi, bibimbap, jollof, moussaka, laksa,
    gazpacho, kedgeree, okonomiyaki, bouillabaisse, khachapuri, smørrebrød, zabaglione
  `),
  thing: list(`
    book, bike, lamp, coat, kettle, photo, radio, scarf, teapot, umbrella, camera, rucksack, clock, ladder, blanket,
    printer, jigsaw, record, cardigan, compass, hammock, typewriter, telescope, harmonica, wheelbarrow, accordion,
    barometer, metronome, kaleidoscope, samovar, sextant, zoetrope, astrolabe, theremin
  `),
  town: list(`
    Leeds, Lisbon, Glasgow, Paris, Cardiff, Dublin, Berlin, Naples, Kyoto, Kraków, Málaga, Zürich, Whitby, Lagos,
    Seoul, Montréal, Marrakesh, İzmir, São Paulo, Tromsø, Reykjavík, Hanoi, Oaxaca, Tbilisi, Ljubljana, Zanzibar,
    Valparaíso, Aberystwyth, Samarkand, Tórshavn, Ouagadougou, Ushuaia
  `),
  creature: list(`
    cat, robin, fox, heron, squirrel, blackbird, swan, hedgehog, magpie, wren, dragonfly, goldfinch, kingfisher,
    cormorant, kestrel, nuthatch, stoat, chiffchaff, treecreeper, waxwing, hoopoe
  `),
  weather: list(`
    raining, grey, sunny, cold, windy, warm, drizzling, foggy, muggy, frosty, blustery, sleeting, sweltering
  `),
  subject: list(`
    sleep, habits, history, whales, volcanoes, architecture, fungi, glaciers, linguistics, stoicism, astronomy,
    cartography, fermentation, shipwrecks, typography, Byzantium, tardigrades, cryptography, bioluminescence,
    cuneiform, murmurations, palimpsests, dendrochronology, petrichor, syzygy
  `),
};

export const TAG_NAMES = list(`
  work, family, sleep, friends, commute, exercise, outdoors, health, money, partner, food, home, weather, music,
  therapy, study, news, café, social media, side project, 仕事, семья, عائلة, 🐕 walks, R&D; planning
`);

export const TRIP_TAG = 'travel';
