title: Your first 500 layers, from chick to tray
author: sarah
category: poultry
priceUgx: 20000
description: Build the house, brood the chicks and keep feed costs under control. I show the records from my own farm, including the mistakes that cost me money.
scene: { sky: peach, subject: rooster, companion: baby-chick }
stars: [5, 5, 4, 5, 5, 5, 4, 5, 5, 5, 5, 4]
learner: { completedLessonCount: 2 }
modules:
  - title: Before the chicks arrive
    lessons:
      - title: What 500 layers really cost
        advice: Budget for five months of feed before the first egg.
        sprite: ledger
      - title: Building the house
        advice: Run it east to west so that the sun stays off the birds.
        sprite: hut
      - title: Setting up the brooder
        advice: Warm it for a full day before the chicks come.
        sprite: thermometer
  - title: From pullet to tray
    lessons:
      - title: Vaccination days
        advice: Agree the calendar with your vet and hang it on the door.
        sprite: syringe
      - title: Collecting and selling eggs
        advice: Collect three times a day to reduce breakage.
        sprite: egg
questions:
  - isFromLearner: true
    hoursAgo: 70
    text: My chicks crowd in one corner at night. Is the brooder too cold?
    photo: { sky: lemon, subject: baby-chick, companion: thermometer }
    answer: If they crowd on one side, there is a draught. Close that side with papyrus mats and watch again tonight. They should spread out evenly.
  - { isFromLearner: true, hoursAgo: 5, text: 'Can I use coffee husks for litter instead of wood shavings?' }
  - { hoursAgo: 53, text: 'Egg numbers dropped after I changed feed supplier. Should I go back?' }
  - { hoursAgo: 30, text: 'How many drinkers do I need for 200 birds?' }
  - { hoursAgo: 120, text: 'When do I change to layers mash?', answer: 'When you see the first eggs. Mix old and new feed for a week.' }
  - { hoursAgo: 170, text: 'Why are some shells soft?', answer: 'Usually too little calcium. Offer crushed shells in a separate feeder.' }
  - { hoursAgo: 220, text: 'Can I brood with a charcoal pot?', answer: 'Yes. Light it outside first, and always leave a vent open.' }
  - { hoursAgo: 280, text: 'How often do you turn the litter?', answer: 'Twice a week, and I remove wet patches at once.' }
