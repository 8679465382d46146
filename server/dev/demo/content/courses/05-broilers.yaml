title: Enkoko z'ennyama mu wiiki mukaaga
author: sarah
category: poultry
spokenLanguage: lg
priceUgx: 10000
description: Yiga okulunda enkoko z'ennyama okuva ku lunaku olusooka okutuuka mu katale.
scene: { sky: lilac, subject: hatching-chick, companion: egg }
stars: [5, 4, 5, 4, 5, 5]
modules:
  - title: Okutandika
    lessons:
      - title: Okuteekateeka ekiyumba
        advice: Yoza ekiyumba nga obukoko tebunnatuuka.
        sprite: hut
      - title: Emmere n'amazzi
        advice: Obukoko buwe amazzi amayonjo buli lunaku.
        sprite: droplet
  - title: Okutunda
    lessons:
      - title: Okunoonya akatale
        advice: Funa abaguzi nga enkoko tezinnakula.
        sprite: basket
