/** Returns the news older than three weeks, which extends the list past its first page. */
export function listOlderNews({ embedPicture }) {
  return [
    {
      id: "centenaire-harmonie",
      category: "associations",
      daysAgo: 24,
      scene: "concert",
      title: "L’Harmonie de Clairvallon fête ses cent ans",
      body: `Fondée par onze ouvriers des tanneries, l’Harmonie réunit aujourd’hui **quarante-huit musiciens de 12 à 84 ans**.

Vous jouez d’un instrument à vent ou de percussions ? Les répétitions sont ouvertes à tous, le vendredi à 20 h, à la salle des fêtes.`,
    },
    {
      id: "demarchage-frauduleux",
      category: "municipal",
      daysAgo: 27,
      title: "Démarchage à domicile : restez vigilants",
      body: `Des personnes se présentent au nom de la mairie pour proposer un diagnostic de toiture. **La Ville n’a mandaté aucune entreprise.**

- Demandez toujours une carte professionnelle.
- Ne signez rien et ne versez aucun acompte.
- En cas de doute, appelez la police municipale au [02 61 91 00 17](tel:+33261910017).`,
    },
    {
      id: "tri-simplifie",
      category: "environment",
      daysAgo: 31,
      scene: "recycling",
      title: "Tous les emballages vont dans le bac jaune",
      body: `Pots de yaourt, barquettes, films et capsules : **tous les emballages se trient**. Inutile de les laver, il suffit de bien les vider et de les déposer en vrac.

Votre bac est trop petit ? Les services techniques l’échangent gratuitement.`,
    },
    {
      id: "eclairage-led",
      category: "works",
      daysAgo: 35,
      scene: "lanterns",
      title: "Éclairage public : six cents lanternes passent aux LED",
      body: `Le remplacement des lanternes du centre ancien est terminé. Leur lumière, plus chaude et dirigée vers le sol, consomme **65 % d’électricité en moins**.

Un lampadaire reste éteint dans votre rue ? Signalez-le depuis l’application.`,
    },
    {
      id: "conseil-des-jeunes",
      category: "youth",
      daysAgo: 40,
      scene: "town-hall",
      title: "Seize élus au conseil municipal des jeunes",
      body: `Élus pour deux ans par leurs camarades, ils ont reçu leur écharpe des mains d’Hélène Marchand.

## Leurs premiers projets

- Une boîte à jouets au parc des Tilleuls
- Un tournoi de jeux avec les aînés
- Des passages piétons colorés devant l’école

${embedPicture("school")}`,
    },
    {
      id: "une-naissance-un-arbre",
      category: "environment",
      daysAgo: 46,
      scene: "park",
      title: "Une naissance, un arbre : le parc des Tilleuls s’agrandit",
      body: `Le nouveau verger du parc compte **quatre-vingt-sept arbres**, un pour chaque enfant né l’an dernier. Pommiers, poiriers et cognassiers portent chacun un prénom.

Dans quelques années, la cueillette y sera libre.`,
    },
    {
      id: "jardins-partages",
      category: "associations",
      daysAgo: 52,
      scene: "garden",
      title: "Douze parcelles à cultiver aux jardins partagés",
      body: `L’association Les Mains vertes ouvre douze nouvelles parcelles, dont **trois surélevées**, accessibles en fauteuil roulant.

La cotisation est de 20 € par an, eau et outils compris. [Écrivez à l’association](mailto:bonjour@mains-vertes.example.org) pour réserver la vôtre.`,
    },
    {
      id: "pont-vieux-rouvert",
      category: "works",
      daysAgo: 59,
      scene: "river",
      title: "Le pont Vieux rouvre à la circulation",
      body: `Les trois arches ont été rejointoyées et les parapets consolidés, avec une semaine d’avance sur le calendrier.

Pour préserver l’ouvrage, la vitesse y est limitée à **20 km/h** et les véhicules de plus de 3,5 tonnes n’y sont plus admis.`,
    },
    {
      id: "saison-culturelle",
      category: "culture",
      daysAgo: 66,
      scene: "concert",
      title: "Vingt spectacles à l’affiche de la salle des fêtes",
      body: `Théâtre, jazz, cirque et cinéma : la nouvelle programmation s’adresse à tous les âges. L’abonnement **quatre spectacles pour 32 €** est reconduit.

[Consultez le programme complet](https://clairvallon.example.org/culture).`,
    },
    {
      id: "cheques-cadeaux",
      category: "associations",
      daysAgo: 74,
      scene: "market",
      title: "Cœur de Clairvallon lance ses chèques-cadeaux",
      body: `D’une valeur de 10 ou 20 €, ils sont acceptés dans **cinquante-quatre commerces** du centre et sur le marché.

Valables un an, ils sont en vente à l’office de tourisme et sur le [site des commerçants](https://coeur-de-clairvallon.example.org).`,
    },
    {
      id: "aide-velo",
      category: "municipal",
      daysAgo: 83,
      scene: "cycling",
      title: "Jusqu’à 200 € d’aide pour l’achat d’un vélo",
      body: `Neuf ou d’occasion, classique ou électrique : la Ville rembourse **un quart du prix de votre vélo**, dans la limite de 200 €.

Déposez en mairie la facture, un justificatif de domicile et un relevé d’identité bancaire.`,
    },
    {
      id: "collecte-de-photographies",
      category: "culture",
      daysAgo: 92,
      scene: "exhibition",
      title: "Vos photos de famille racontent la ville",
      body: `La médiathèque rassemble les images de Clairvallon **antérieures à 1980** : fêtes, commerces, photos de classe.

Vos originaux sont numérisés sur place et vous sont rendus aussitôt.`,
    },
  ];
}
