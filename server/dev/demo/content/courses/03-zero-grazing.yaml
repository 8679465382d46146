title: Zero grazing on a quarter acre
author: grace
category: dairy
priceUgx: 35000
description: One good cow can pay school fees on very little land. Plan the shed, grow the fodder and deliver milk that the cooler never turns away.
scene: { sky: blue, subject: cow, companion: glass-of-milk }
stars: [5, 5, 5, 5, 4, 5, 5, 5]
modules:
  - title: Shed and fodder
    lessons:
      - title: Planning the shed
        advice: Slope the floor so that it drains to the manure pit.
        sprite: hut
      - title: Growing Napier grass
        advice: Plant your fodder months before you buy the cow.
        sprite: herb
  - title: Milk that sells
    lessons:
      - title: Clean milking
        advice: Wash and dry the udder before every milking.
        sprite: bucket
      - title: Keeping milk records
        advice: A sudden drop is often the first sign of illness.
        sprite: ledger
