title: From sow to weaned piglets
stage: in_review
author: peter
category: piggery
priceUgx: 22000
description: Prepare the pen, help at farrowing and bring more piglets to weaning.
scene: { sky: lilac, subject: pig, companion: bucket }
modules:
  - title: Farrowing
    lessons:
      - title: Preparing the pen
        advice: Guard rails stop the sow from crushing piglets.
        sprite: hut
      - title: The first three days
        advice: Every piglet must suckle in its first hours.
        sprite: thermometer
