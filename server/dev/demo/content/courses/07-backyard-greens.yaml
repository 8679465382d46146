title: Sukuma, nakati and onions in a backyard
author: joseph
category: horticulture
priceUgx: 5000
description: Feed your family and sell the surplus from sacks and small beds beside the house.
scene: { sky: pink, subject: leafy-green, companion: onion }
stars: [5, 4, 4, 4, 5]
learner: { completedLessonCount: 0 }
modules:
  - title: Planting
    lessons:
      - title: Filling a sack garden
        advice: A column of stones carries water to the bottom.
        sprite: bucket
      - title: Sowing every two weeks
        advice: Small regular sowings give a steady harvest.
        sprite: seedling
  - title: Selling
    lessons:
      - title: Bundles that sell
        advice: Harvest on the day that you sell.
        sprite: basket
