# Invented shorts, in feed order. Their advice is model-written sample text.
- title: Is your brooder too cold?
  advice: Chicks that huddle under the heat are cold. An even spread is right.
  author: sarah
  category: poultry
  scene: { sky: peach, subject: baby-chick, companion: thermometer }
  viewCount: 17
- title: Check your milk for mastitis
  advice: Strip the first milk onto a dark cup and look for clots.
  author: grace
  category: dairy
  scene: { sky: blue, subject: cow, companion: bucket }
  viewCount: 12
- title: Mulch before the sun comes
  advice: A layer of dry grass keeps the soil moist for days.
  author: joseph
  category: horticulture
  scene: { sky: lemon, subject: tomato, companion: droplet }
  viewCount: 9
- title: Keep pigs cool at midday
  advice: Hot pigs stop eating. Give shade and wet the floor.
  author: peter
  category: piggery
  scene: { sky: pink, subject: pig, companion: droplet }
  viewCount: 14
- title: Find the hens that lay
  advice: A laying hen has a full, bright red comb.
  author: sarah
  category: poultry
  scene: { sky: lilac, subject: rooster, companion: egg }
  isPending: true
- title: Give your bees water
  advice: Float sticks in a basin so that they can drink without drowning.
  author: grace
  category: other
  scene: { sky: lemon, subject: honeybee, companion: droplet }
  isPending: true
