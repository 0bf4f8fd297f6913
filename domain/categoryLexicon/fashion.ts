import type { Lexicon } from './lexicon';

export const FASHION: Lexicon = {
  english: `
    clothes, clothing, outfit, dress, gown, skirt, shirt, t-shirt, tshirt, tee, dress shirt,
    blouse, tank top, crop top, singlet, vest, camisole, sweater, sweatshirt, hoodie, cardigan,
    pullover, jumper, jacket, blazer, coat, raincoat, suit, tuxedo, tracksuit, jumpsuit, romper,
    bodysuit, overalls, dungarees, trousers, pants, sweatpants, joggers, chinos, jeans, leggings,
    jersey, uniform, underwear, boxers, briefs, panties, bra, shapewear, waist trainer, pajamas,
    nightwear, nightgown, sleepwear, swimsuit, swimwear, bikini, socks, stockings, tights,
    necktie, bow tie, scarf, shawl, veil, head tie, hat, baseball cap, face cap, beanie, belt,
    bag, handbag, tote, backpack, purse, wallet, suitcase, luggage, briefcase, wristwatch, watch,
    sunglasses, eyeglasses, jewellery, jewelry, necklace, pendant, earrings, bangle, anklet,
    wedding ring, engagement ring, cufflinks, brooch, waist beads, fabric, lace material, capris,
    cargo shorts, denim shorts, overcoat, turtleneck`,
  french: `
    vêtement, habit, tenue, robe, jupe, chemise, chemisier, chemisette, tee-shirt, polo, tricot,
    débardeur, tunique, pull, sweat, gilet, veste, blouson, manteau, doudoune, imperméable,
    costume, survêtement, jogging, combinaison, salopette, pantalon, bermuda, pantacourt, maillot,
    uniforme, sous-vêtement, lingerie, caleçon, culotte, string, soutien-gorge, brassière, gaine,
    corset, nuisette, peignoir, chaussette, collant, cravate, nœud papillon, foulard, écharpe,
    châle, voile, hijab, turban, chapeau, casquette, bonnet, béret, ceinture, sac, sac à main,
    sac à dos, sacoche, pochette, cartable, portefeuille, porte-monnaie, valise, montre, lunettes,
    bijou, collier, pendentif, boucles d'oreilles, bracelet, gourmette, bague, alliance, parure,
    tissu, pagne, bazin, bogolan, kente, kita, faso dan fani, woodin, boubou, caftan, kaftan,
    djellaba, djalaba, jalabiya, gandoura, takchita, abaya, kimono, agbada, dashiki, buba, gele,
    aso oke, aso ebi, adire, ankara, kitenge, kanga, leso, dera, kaba, kanzu, shuka, friperie,
    mitumba, okrika, layette, barboteuse, grenouillère, smoking, col roulé, body bébé,
    body enfant, monture, djallaba, jellaba, djalabé, jalabé, tailleur femme, pyjama`,
  hints: `
    wax, ensemble, short, top, slip, cap, tie, ring, gloves, gants, denim, cotton, coton, soie,
    silk, satin, dentelle, lace, sleeve, sleeved, manches, col, collar, brodé, wear, maternity,
    senator, native, complet, zara, lacoste, gucci, chanel, louis vuitton, levis, ralph lauren,
    vlisco, uniwax, getzner, rolex, casio, curren, naviforce, ray-ban, capuche, hooded, slim fit,
    printed, versace, traditionnel`,
};
