# Invented people. Courses, shorts and questions refer to them by key.
users:
  learner: { name: Amina Nakato, phone: '+256772100100', district: Mukono, enterprises: [poultry, horticulture] }
  reviewer: { name: Ruth Kyomugisha, phone: '+256772300300', district: Kampala }
  sarah:
    name: Sarah Namuli
    phone: '+256772200200'
    district: Wakiso
    enterprises: [poultry]
    application:
      bio: I started with 50 chicks behind my kitchen. Today I keep 3,000 layers in Gayaza and supply four schools.
      yearsFarming: 11
      photos: [{ sky: peach, subject: rooster, companion: egg }]
  peter:
    name: Peter Okello
    phone: '+256772200201'
    district: Lira
    enterprises: [piggery, other]
    application:
      bio: I keep 14 sows and a flock of goats, and mix all my own feed from what grows around Lira.
      yearsFarming: 8
  grace:
    name: Grace Atim
    phone: '+256772200202'
    district: Soroti
    enterprises: [dairy, other]
    application:
      bio: Three cows and twenty hives paid my children's school fees. I chair our village dairy cooperative.
      yearsFarming: 14
  joseph:
    name: Joseph Ssemwogerere
    phone: '+256772200203'
    district: Masaka
    enterprises: [horticulture]
    application:
      bio: I grow tomatoes and greens on two acres all year, and sell to traders from Kampala.
      yearsFarming: 9
  applicant:
    name: Moses Wanyama
    phone: '+256772400400'
    district: Busia
    enterprises: [other]
    application:
      isPending: true
      bio: I raise tilapia in four earth ponds, and have trained two youth groups to dig and stock their own.
      yearsFarming: 6
      photos:
        - { sky: blue, subject: fish, companion: bucket }
        - { sky: peach, subject: hut, companion: basket }
  christine:
    name: Christine Tusiime
    phone: '+256772400401'
    district: Mbarara
    enterprises: [dairy]
    application:
      isPending: true
      bio: I milk eight cows and make yoghurt for shops in Mbarara town.
      yearsFarming: 12
      photos: [{ sky: lemon, subject: cow, companion: herb }]

# They buy, rate and watch. Their numbers count up from +256772500100.
buyers:
  - David Mugisha
  - Florence Akello
  - Hassan Kato
  - Esther Nabirye
  - Brian Tumusiime
  - Harriet Auma
  - Isaac Wasswa
  - Prossy Nalwanga
  - Samuel Ochieng
  - Juliet Kemigisha
  - Robert Lubega
  - Agnes Chebet
  - Patrick Odongo
  - Mariam Nansubuga
  - Denis Byaruhanga
  - Betty Amongin
  - Ronald Kiggundu
  - Lydia Ayikoru
