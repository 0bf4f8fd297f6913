export const HARDWARE_SYNONYMS = `
cement, ciment, saruji, إسمنت
sac de ciment, bag of cement > ciment, cement
concrete, béton
sand, sable
gravel, ballast, gravier
brick, block, brique, parpaing, agglo
rebar, iron rod, fer à béton
roofing sheet, iron sheet, tôle, mabati
roof, roofing, toit, toiture
plank, timber, planche
plywood, contreplaqué
plaster, plâtre
tile, carreau, carrelage, faïence
paint, peinture, rangi, صباغة
varnish, vernis
roller, rouleau
glue, colle
tape, ruban, scotch
wallpaper, papier peint
wall, mur, mural, murale
door, porte, باب
window, fenêtre
gate, portail
lock, serrure
padlock, cadenas
key, clé, clef
hinge, charnière, paumelle
handle, poignée
screw, vis
bolt, boulon
nail, clou, pointe
pipe, hose, tuyau
tap, faucet, robinet, mitigeur
sink, évier, lavabo, wash basin
toilet, wc, toilette
shower, douche
bathtub, baignoire
tank, citerne, réservoir, cuve
pump, pompe
wire, fil
socket, prise
switch, interrupteur
circuit breaker, disjoncteur
bulb, light bulb, ampoule
extension cord, extension cable, power strip, rallonge, multiprise
ladder, échelle, escabeau
scaffolding, échafaudage
wheelbarrow, brouette
shovel, spade, pelle
pickaxe, pioche
machete, cutlass, panga, machette
trowel, truelle
tool, outil, outillage
toolbox, tool box, boîte à outils, caisse à outils
hammer, marteau
saw, scie
blade, lame
drill, perceuse
drill bit, foret, mèche béton, mèche bois
angle grinder, meuleuse
sander, ponceuse
screwdriver, screw driver, tournevis
spanner, wrench, clé à molette, clé plate, clé mixte
pliers, pince, tenaille
scissors, ciseaux
tape measure, measuring tape, mètre ruban
level, niveau
multimeter, multimètre
welding machine, poste à souder
compressor, compresseur
gun, pistolet
tarpaulin, tarp, bâche
car, voiture, auto, automobile, vehicle, véhicule, سيارة
motorcycle, motorbike, moto, motocyclette, okada, boda boda, pikipiki
bike > moto, motorbike, motorcycle
tricycle, keke, tuk tuk
bicycle, bike, vélo, baiskeli
truck, lorry, camion
spare part, pièce détachée, pièce de rechange
tyre, tire, pneu
wheel, roue
rim, jante
inner tube, chambre à air
brake, frein
brake pad, plaquette
disc, disk, disque
clutch, embrayage
gearbox, gear box, boîte de vitesses
engine, motor, moteur
engine oil, motor oil, huile moteur, huile de vidange
coolant, liquide de refroidissement
filter, filtre
spark plug, bougie
injector, injecteur
carburettor, carburetor, carburateur
alternator, alternateur
starter, démarreur
radiator, radiateur
exhaust, échappement
shock absorber, shocks, amortisseur
bearing, roulement
gasket, joint
timing belt, fan belt, courroie
bumper, pare-chocs
windscreen, windshield, pare-brise
wiper, essuie-glace
side mirror, wing mirror, rétroviseur
headlight, headlamp, phare
horn, klaxon
steering wheel, volant
seat, siège
jack, cric
helmet, casque
front, avant
rear, arrière
petrol, gasoline, essence
diesel, gasoil, gazole
fuel, carburant
volkswagen, vw
`;
