export interface LegalDocument {
  title: string;
  /** May contain `{{operatorName}}`. */
  introduction: string;
  sections: { heading: string; points: string[] }[];
}

const privacy: LegalDocument = {
  title: 'Privacy',
  introduction:
    '{{operatorName}} runs Etala and is responsible for the data described here. Etala shows no advertising, uses no tracking and sells no data. These pages set no cookie.',
  sections: [
    {
      heading: 'If you buy',
      points: [
        'You have no account, and we ask for no name or number. Your city, recent searches and saved results stay on your phone. A search is sent to our server to be answered.',
        'The first time you save or report something, your phone gets a random identifier. With it we keep your saved items and shops, your reports, your language and, if you allow notifications, the address to which they are sent.',
        'Price-drop notices are kept for 90 days. A report is kept until the item’s store is deleted, and its seller never learns who sent it.',
        'Your conversations take place in WhatsApp, under its own terms. We never see them. The seller sees your WhatsApp number when you write.',
      ],
    },
    {
      heading: 'If you sell',
      points: [
        'We keep the phone number you sign in with, to recognise you. It is public only if you also use it as your WhatsApp number.',
        'Anyone can see your store’s name, type, city, district, description, logo and WhatsApp number, and the photos, names, descriptions and prices of your published items, in the app and on the web. Search engines can list them.',
        'Your drafts, stock, barcodes and price history are private, except that buyers see the previous price after a drop. Any photo, even a draft’s, can be opened by someone who has its link, which cannot be guessed.',
        'The cashier backs up your sales, payments and stock changes, with the customer names and numbers that you enter. No other user can read them. Tell your customers that you record them.',
        'The camera and the gallery are used only for the photos and barcodes that you choose. The location stored in a photo is removed.',
      ],
    },
    {
      heading: 'Security records',
      points: [
        'A sign-in code is stored only in scrambled form and expires after 10 minutes.',
        'To limit abuse, we count the codes sent to each number and network address, in scrambled form, for about two days.',
        'Our host logs each request with its network address, so that we can fix faults and stop abuse.',
      ],
    },
    {
      heading: 'Who handles data for us',
      points: [
        'Google (Firebase) hosts the database, the photos, sign-in and these pages. Its servers can be outside your country.',
        'An SMS provider receives your number to deliver a sign-in code.',
        'Expo, then Google or Apple, deliver notifications.',
        'Our moderators can see an account’s data when they handle a report or a request for help.',
      ],
    },
    {
      heading: 'Deletion and your rights',
      points: [
        'Deleting an item erases its photos. Its name, description, prices and sales stay in your private records until you delete the store.',
        'You can delete your store or your account in the app, and your account on this site. The store leaves Etala at once. Its items, photos and cashier backup are erased within 30 days, and a photo can stay in caches for 7 days more.',
        'We keep your store’s link name, without its owner, and the random identifiers of your store and items, so that your old poster and links never lead to someone else. If the account was suspended, we keep a scrambled form of its number.',
        'Removing a favourite deletes it from our server. After you uninstall the app, nothing links the random identifier to you.',
        'Write to us to get a copy of your data, correct it or object to its use. You can also complain to the data protection authority of your country.',
      ],
    },
  ],
};

const terms: LegalDocument = {
  title: 'Terms of use',
  introduction:
    '{{operatorName}} provides Etala free of charge. By using it or opening a store, you accept these terms.',
  sections: [
    {
      heading: 'What Etala does',
      points: [
        'Etala shows what local businesses offer and puts you in touch on WhatsApp. It sells nothing, holds no money and takes no commission.',
        'Price, delivery and payment are agreed between buyer and seller. We do not check sellers or goods: see the item before you pay.',
      ],
    },
    {
      heading: 'If you open a store',
      points: [
        'You must be at least 18 and allowed to sell what you list. You are responsible for your goods, licences and taxes.',
        'Give true prices and descriptions, your own WhatsApp number, and photos that you have the right to use.',
        'Your photos and text stay yours. You allow us to store, resize and show them for as long as they are on Etala.',
        'The cashier is a record of what you enter. Its receipts are not tax invoices, and a change is backed up only once your phone has sent it.',
      ],
    },
    {
      heading: 'Prohibited goods and content',
      points: [
        'Weapons, ammunition and explosives.',
        'Drugs, tobacco and vaping products, prescription medicines, and unapproved or banned health and skin products.',
        'Stolen, counterfeit or smuggled goods, false documents and personal data.',
        'Protected animals and plants, and anything made from them, such as ivory.',
        'People, body parts, sexual services and sexual content, and anything that exploits or endangers a child.',
        'Gambling, loans, currency and investment schemes, and any scam.',
        'Hateful, violent or harassing content, and anything else that is illegal where you sell.',
      ],
    },
    {
      heading: 'Reports and moderation',
      points: [
        'Anyone can report an item or hide a shop in the app. An item reported from three phones is hidden until a moderator has reviewed it, and its seller can ask for that review.',
        'We do not tolerate prohibited content or abuse. We can remove an item or suspend an account that breaks these terms. Write to us to contest a decision.',
        'Do not send false reports, or collect sellers’ numbers to send them unwanted messages.',
      ],
    },
    {
      heading: 'Liability and changes',
      points: [
        'Etala is provided as it is, and can be interrupted. As far as the law allows, we are not liable for dealings between users. Your rights as a consumer are not affected.',
        'You can delete your account at any time. If these terms change, the new version is published on this page.',
      ],
    },
  ],
};

export const enLegal = { contactHeading: 'Contact', privacy, terms };
