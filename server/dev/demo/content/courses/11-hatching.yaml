title: Hatching your own chicks
stage: draft
author: sarah
category: poultry
priceUgx: 15000
description: Select eggs, run a small incubator and sell day-old chicks.
scene: { sky: blue, subject: baby-chick, companion: hatching-chick }
modules:
  - title: Eggs for hatching
    lessons:
      - title: Selecting eggs
        advice: Use clean eggs that are less than a week old.
        sprite: egg
