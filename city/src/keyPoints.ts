/** A key point, and the council's stretches that lead to it, in driving order. */
interface KeyPoint {
  id: string;
  destinationName: string;
  originName: string;
  chain: string[];
}

export const KEY_POINTS: KeyPoint[] = [
  {
    id: 'praza-america',
    destinationName: 'Praza de América',
    originName: 'Urzáiz',
    chain: [
      'Gran Vía desde Urzáiz hasta Venezuela',
      'Gran Vía desde Venezuela hasta Pl. España',
      'Gran Vía desde Pl. España hasta Provincial',
      'Gran Vía desde Provincial hasta Tarragona',
      'Gran Vía desde Tarragona hasta Carmen',
      'Av. Gran Vía desde Carmen hasta Pl América',
    ],
  },
  {
    id: 'estacion-urzaiz',
    destinationName: 'Estación de Urzáiz',
    originName: 'Praza de América',
    chain: [
      'Av. Gran Vía desde Pl América hasta Carmen',
      'Gran Vía desde Carmen hasta Tarragona',
      'Gran Vía desde Tarragona hasta Provincial',
      'Gran Vía desde Provincial hasta Venezuela por paso inferior Pl. España',
      'Gran Vía desde Venezuela hasta Urzáiz',
      'Urzaiz - Lepanto - Praza da Estacion',
    ],
  },
  {
    id: 'hospital-cunqueiro',
    destinationName: 'Hospital Álvaro Cunqueiro',
    originName: 'Parque Tecnolóxico',
    chain: [
      'Av. Clara Campoamor desde Parque Tecnolóxico a Estrada do Foxo',
      'Av. Clara Campoamor desde Estrada do Foxo a Hospital',
    ],
  },
  {
    id: 'balaidos',
    destinationName: 'Balaídos',
    originName: 'Praza de España',
    chain: [
      'Av. de Madrid desde Pl. España hasta Estación de Autobuses',
      'Av. Madrid - Estación a Castrelos por A. Palacios',
      'Castrelos desde Antonio Palacios hasta Av. Balaídos',
      'Castrelos desde Av. Balaídos hasta Portanet',
      'Portanet desde Castrelos a Val Miñor hasta Balaídos',
    ],
  },
  {
    id: 'praza-espana',
    destinationName: 'Praza de España',
    originName: 'Av. Madrid (Seminario)',
    chain: [
      'Av. Madrid desde Seminario hasta Estación de Autobuses',
      'Av. de Madrid desde Estación de Autobuses hasta Pl. España',
    ],
  },
  {
    id: 'berbes',
    destinationName: 'O Berbés',
    originName: 'AP-9 (Túnel da Madroa)',
    chain: [
      'AP-9 desde Túnel Madroa hasta Buenos Aires',
      'Buenos Aires desde AP9 hasta Sanjurjo Badía',
      'Sanjurjo Badía desde Buenos Aires hasta García Barbón',
      'Túnel de Orillamar desde Sanjurjo Badía hasta Berbés',
    ],
  },
];
