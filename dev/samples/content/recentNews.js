/** Returns the news of the last three weeks and the drafts. */
export function listRecentNews({ embedPicture, formatEventDay }) {
  return [
    {
      id: "beffroi-restaure",
      category: "municipal",
      daysAgo: 0,
      scene: "belfry",
      title: "Le beffroi retrouve sa voix après dix-huit mois de travaux",
      body: `Les échafaudages sont démontés et les **vingt-trois cloches du carillon** ont regagné leur chambre. Le beffroi sonne de nouveau les heures, de 8 h à 20 h.

## Un chantier d’exception

Tailleurs de pierre, charpentiers et horlogers se sont relayés à quarante-deux mètres au-dessus de la place :

- 310 pierres de tuffeau remplacées ;
- une toiture d’ardoise entièrement refaite ;
- quatre cadrans redorés à la feuille.

## Fêtons-le ensemble

Rendez-vous le **${formatEventDay("fete-des-lanternes")}** pour la Fête des lanternes : défilé, concert de carillon et bal sur la place.

${embedPicture("lanterns")}

Les visites reprennent aussi, sur [réservation auprès de l’office de tourisme](https://tourisme.clairvallon.example.org/beffroi).`,
    },
    {
      id: "nouveaux-producteurs",
      category: "municipal",
      daysAgo: 1,
      scene: "market",
      title: "Cinq nouveaux producteurs au marché du samedi",
      body: `Le marché s’agrandit et compte désormais **quarante-deux étals**. Les nouveaux venus travaillent tous à moins de trente kilomètres de Clairvallon.

- **La Chèvrerie du Coteau** : fromages frais et affinés
- **Les Jardins de Maëlle** : légumes biologiques
- **Le Fournil de la Claire** : pains au levain
- **Le Rucher des Tilleuls** : miels et pains d’épices
- **La Cave aux Pleurotes** : champignons

Retrouvez-les chaque samedi, de 8 h à 13 h, place du Marché. Le stationnement est gratuit toute la matinée.`,
    },
    {
      id: "travaux-rue-foch",
      category: "works",
      daysAgo: 2,
      scene: "roadworks",
      title:
        "Rue Foch : trois semaines de travaux, les commerces restent ouverts",
      body: `La Ville remplace la conduite d’eau potable de la rue Foch et en profite pour élargir les trottoirs.

## Ce qui change

- La rue est **fermée aux voitures de 8 h à 17 h**, du lundi au vendredi.
- Une déviation passe par les boulevards.
- Les piétons accèdent à tous les commerces.

## Une question ?

Une réunion avec les riverains se tient le **${formatEventDay("reunion-rue-foch")}** à l’hôtel de ville. Les services techniques vous répondent aussi au [02 61 91 00 20](tel:+33261910020).`,
    },
    {
      id: "exposition-couleurs-de-la-claire",
      category: "culture",
      daysAgo: 3,
      scene: "exhibition",
      title: "« Couleurs de la Claire » : quarante regards sur la rivière",
      body: `Aquarelles, huiles et gravures : douze artistes de l’Atelier des Tanneurs ont suivi la rivière pendant un an. Leurs **quarante œuvres** sont réunies dans la galerie des Halles.

L’entrée est libre, tous les jours de 10 h à 18 h. Un livret de jeux attend les enfants à l’accueil.`,
    },
    {
      id: "cour-jules-ferry",
      category: "youth",
      daysAgo: 5,
      scene: "school",
      title: "À l’école Jules-Ferry, la cour passe au vert",
      body: `Le bitume a cédé la place à **quatorze arbres, un potager et une cabane en osier**. Les élèves ont eux-mêmes dessiné les plans de leur nouvelle cour.

## Plus d’ombre, plus de jeux

Le sol laisse désormais passer la pluie, et des gradins en bois permettent de faire classe dehors. Les familles pourront découvrir les lieux le **${formatEventDay("portes-ouvertes-ecole")}**.`,
    },
    {
      id: "nettoyage-des-berges",
      category: "environment",
      daysAgo: 6,
      scene: "river",
      title: "Berges de la Claire : cent volontaires recherchés",
      body: `Les Amis de la Claire vous donnent rendez-vous le **${formatEventDay("nettoyage-des-berges")}** à 9 h 30, au pont Vieux. La dernière opération avait permis de retirer 380 kilos de déchets.

Gants, pinces et sacs sont fournis : prévoyez simplement des bottes. [Inscrivez-vous auprès de l’association](https://amis-de-la-claire.example.org).`,
    },
    {
      id: "victoire-des-feminines",
      category: "associations",
      daysAgo: 8,
      scene: "stadium",
      title: "Football : les Clairvallonnaises en finale départementale",
      body: `Menées à la pause, les joueuses de l’Union sportive l’ont emporté **trois buts à deux** devant quatre cents spectateurs. Une première pour cette équipe créée il y a cinq ans.

La finale se jouera à domicile, le **${formatEventDay("finale-football")}** à 15 h. Venez en bleu et blanc !`,
    },
    {
      id: "budget-participatif",
      category: "municipal",
      daysAgo: 10,
      scene: "town-hall",
      title: "Budget participatif : 80 000 € pour vos idées",
      body: `Un banc, une fresque, une aire de jeux ? Dès 14 ans, vous pouvez proposer un projet pour votre quartier.

## Trois étapes

1. **Déposez votre idée** en mairie ou [en ligne](https://participer.clairvallon.example.org).
2. Les services en étudient le coût et la faisabilité.
3. Tous les habitants votent pour leurs trois projets préférés.

Un atelier vous aide à préparer votre dossier le ${formatEventDay("atelier-budget-participatif")}.`,
    },
    {
      id: "mediatheque-dimanche",
      category: "culture",
      daysAgo: 12,
      scene: "library",
      title: "La médiathèque ouvre désormais sept jours sur sept",
      body: `Vous étiez nombreux à le demander : la médiathèque George-Sand vous accueille maintenant **tous les jours, de 10 h à 18 h**.

L’inscription reste gratuite pour les habitants. Elle permet d’emprunter quinze documents pour un mois, à choisir sur place ou dans le [catalogue en ligne](https://mediatheque.clairvallon.example.org).`,
    },
    {
      id: "piste-cyclable-gare",
      category: "works",
      daysAgo: 15,
      scene: "cycling",
      title: "De la gare au centre en cinq minutes à vélo",
      body: `La piste cyclable de l’avenue de la Gare est ouverte. **Séparée de la circulation** sur toute sa longueur, elle s’accompagne de nouveaux équipements :

- soixante arceaux de stationnement ;
- un abri fermé devant la gare ;
- une borne de gonflage en libre accès.`,
    },
    {
      id: "composteurs-offerts",
      category: "environment",
      daysAgo: 18,
      scene: "garden",
      title: "Un composteur offert à chaque foyer",
      body: `Épluchures et marc de café n’ont plus rien à faire dans la poubelle grise. La Ville offre **un composteur et un seau** à chaque foyer, après une courte initiation.

Prochaine distribution le **${formatEventDay("atelier-compost")}**, au parc des Tilleuls. Munissez-vous d’un justificatif de domicile.`,
    },
    {
      id: "savoir-nager",
      category: "youth",
      daysAgo: 21,
      scene: "pool",
      title: "Dix leçons gratuites pour apprendre à nager",
      body: `La piscine des Ondines propose des stages aux enfants **de 6 à 12 ans** qui ne savent pas encore nager, par groupes de huit, à chaque période de vacances.

Les inscriptions se prennent à l’accueil ou au [02 61 91 00 50](tel:+33261910050). Le bonnet de bain est offert.`,
    },
    {
      id: "projet-guinguette",
      status: "draft",
      category: "municipal",
      scene: "river",
      title: "Une guinguette en projet quai des Lavandières",
      body: `La Ville recherche un exploitant pour une guinguette au bord de la Claire : petite restauration, concerts et location de barques.

Le cahier des charges sera disponible **après le prochain conseil municipal**.`,
    },
    {
      id: "concours-de-nouvelles",
      status: "draft",
      category: "culture",
      scene: "library",
      title: "Concours de nouvelles : à vos plumes !",
      body: `« Ce soir-là, le beffroi sonna treize coups. » À vous d’écrire la suite, en **cinq pages au plus**. Les textes primés paraîtront dans le magazine municipal.`,
    },
  ];
}
