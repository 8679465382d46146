title: Low-cost pig feed that puts on weight
author: peter
category: piggery
priceUgx: 15000
description: Feed is most of what a pig costs. Learn to mix your own from maize bran, sweet potato vines and silver fish, and to check that it is working.
scene: { sky: pink, subject: pig, companion: ear-of-corn }
stars: [5, 4, 5, 5, 4, 5, 5, 4, 5]
modules:
  - title: What a pig needs
    lessons:
      - title: Protein and water
        advice: Clean water all day is the cheapest growth you can buy.
        sprite: droplet
      - title: Mixing 100 kilos
        advice: Weigh every ingredient. Do not guess with a basin.
        sprite: ear-of-corn
  - title: Cutting the bill
    lessons:
      - title: Sweet potato vine silage
        advice: Chop the vines and press out all the air.
        sprite: roasted-sweet-potato
      - title: Weighing with a tape
        advice: Measure every two weeks and write it down.
        sprite: ledger
