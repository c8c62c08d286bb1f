// Invented people. Given and family names are paired within one tradition, so that each name rings true.

const tradition = (given, family) => ({ given: given.split(', '), family: family.split(', ') })

const SOUTH_AFRICAN = [
  tradition(
    'Bongani, Nomsa, Sibusiso, Mandla, Zanele, Themba, Lwazi, Ayanda, Vusi, Nokuthula, Sandile',
    'Dlamini, Khumalo, Ndlovu, Mthembu, Ngcobo, Cele, Gumede, Hadebe, Zwane, Shezi, Mabaso, Nxumalo, Khoza'
  ),
  tradition(
    'Tebogo, Lerato, Kagiso, Tshepo, Palesa, Lehlohonolo, Karabo, Mpho, Refilwe, Teboho, Kabelo',
    'Molefe, Motaung, Mofokeng, Tau, Modise, Moloi, Tsotetsi, Phiri, Letsie, Seleke, Mokone, Ramaili, Sello'
  ),
  tradition(
    'Luvuyo, Anele, Siyabonga, Babalwa, Xolani, Mzwandile, Unathi, Loyiso, Noluthando, Andile, Sive',
    'Mqwathi, Gcaleka, Majola, Tshawe, Ntuli, Dyantyi, Mbatha, Sigcau, Nkomo, Mabena, Jali, Faku, Radebe'
  ),
  tradition(
    'Johan, Riaan, Marike, Hennie, Dewald, Annelie, Kobus, Francois, Elsabé, Gerrit, Ruan',
    'van der Merwe, Botha, du Plessis, Pretorius, Venter, Fourie, van Wyk, Joubert, Swanepoel, le Roux, Smit, Visser, Bester'
  ),
  tradition(
    'João, Armando, Celeste, Tomás, Amélia, Fernando, Lúcia, Ernesto, Salomão, Rui, Felizardo',
    'Macuácua, Cossa, Sitoe, Mabunda, Chauque, Tembe, Nhantumbo, Langa, Matsinhe, Bila, Muianga, Manhiça, Zandamela'
  )
]

const AUSTRALIAN = [
  tradition(
    'Lachlan, Kirra, Darcy, Brodie, Tahlia, Angus, Mitch, Shae, Jarrah, Callum, Renee',
    "O'Connell, McAllister, Tran, Whitford, Papadakis, Doolan, Kovacic, Barlow, Ferraro, Hendry, Singh, Tuala, Pascoe"
  )
]

// 11 given names and 13 family names share no factor, so no pair comes twice in a tradition's first 143.
function * namesFrom (traditions) {
  for (let round = 0; ; round++) {
    for (const { given, family } of traditions) yield `${given[round % given.length]} ${family[round % family.length]}`
  }
}

export const southAfricanNames = () => namesFrom(SOUTH_AFRICAN)
export const australianNames = () => namesFrom(AUSTRALIAN)
