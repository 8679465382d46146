title: Goats as a savings account
author: peter
category: other
priceUgx: 12000
description: Start with three does and grow a herd that you can sell from whenever fees are due.
scene: { sky: lemon, subject: goat, companion: herb }
modules:
  - title: Your first herd
    lessons:
      - title: Choosing good does
        advice: Buy from mothers that often have twins.
        sprite: ledger
      - title: A raised goat house
        advice: A slatted floor keeps their feet dry.
        sprite: hut
  - title: Keeping them well
    lessons:
      - title: Dry-season feeding
        advice: Dry and store leaves while they are plentiful.
        sprite: herb
