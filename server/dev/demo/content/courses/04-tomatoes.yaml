title: Tomatoes for the dry-season market
author: joseph
category: horticulture
priceUgx: 25000
description: Prices are best when few people have tomatoes. Time your nursery, water with little, and bring firm fruit to market.
scene: { sky: lemon, subject: tomato, companion: seedling }
stars: [5, 4, 4, 5, 5, 4, 5]
learner: { completedLessonCount: 4 }
modules:
  - title: Nursery to field
    lessons:
      - title: Timing the season
        advice: Count back from the month with the best price.
        sprite: ledger
      - title: Raising strong seedlings
        advice: Harden them in the sun for a week before planting.
        sprite: seedling
  - title: Field to market
    lessons:
      - title: Watering and mulching
        advice: Water the soil and keep the leaves dry.
        sprite: droplet
      - title: Picking and packing
        advice: Pick in the cool of the morning.
        sprite: basket
questions:
  - isFromLearner: true
    hoursAgo: 150
    text: The bottoms of my tomatoes are turning black. Is it a disease?
    answer: That sounds like blossom-end rot, which comes from uneven watering. Mulch well and give the same amount every day.
