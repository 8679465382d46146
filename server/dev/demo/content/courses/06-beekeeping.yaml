title: Beekeeping with local hives
author: grace
category: other
priceUgx: 18000
description: Bees need no feed and almost no land. Site your hives, attract a colony and harvest clean honey without destroying it.
scene: { sky: blue, subject: honeybee, companion: sunflower }
stars: [4, 5, 4, 5]
pendingRevision: { title: Beekeeping and honey with local hives, priceUgx: 20000 }
modules:
  - title: Starting an apiary
    lessons:
      - title: Choosing the site
        advice: Find shade and water far from homes and paths.
        sprite: sunflower
      - title: Baiting a hive
        advice: Rub the inside with melted beeswax.
        sprite: herb
  - title: Honey
    lessons:
      - title: Harvesting safely
        advice: Take only capped combs and leave some for the bees.
        sprite: honey-pot
