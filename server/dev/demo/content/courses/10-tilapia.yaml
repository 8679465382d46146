title: Tilapia in an earth pond
stage: in_review
author: applicant
category: other
priceUgx: 30000
description: Test your soil, dig a pond that drains, and stock it with the right number of fish.
scene: { sky: blue, subject: fish, companion: droplet }
modules:
  - title: The pond
    lessons:
      - title: Will your soil hold water
        advice: Fill a test pit and check it the next morning.
        sprite: bucket
