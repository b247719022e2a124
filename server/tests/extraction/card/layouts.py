"""Invented cards, each in a layout or a convention that the others lack.

In `drawing`, a row is a printed line and an indent is a position. Three spaces separate columns.
A leading `#` makes text large, and `##` larger. A field that `expected` omits must be empty.
"""

LAYOUTS = {
    "labelled details in one column": (
        """
        #Redwood Analytics, Inc.

        #Dana Whitfield
        Senior Data Engineer

        Office: (503) 555-0119 ext. 204
        Cell: 503.555.0172
        Fax: (503) 555-0120
        Email: dwhitfield@redwoodanalytics.com
        900 SW Fifth Avenue, Suite 1200
        Portland, OR 97204-1268
        """,
        {
            "fullName": "Dana Whitfield",
            "title": "Senior Data Engineer",
            "company": "Redwood Analytics, Inc.",
            "phones": ["+15035550119", "+15035550172"],
            "emails": ["dwhitfield@redwoodanalytics.com"],
            "address": "900 SW Fifth Avenue, Suite 1200, Portland, OR 97204-1268",
        },
    ),
    "German, in two columns": (
        """
        #Dr. Annegret Hölzle
        Geschäftsführerin

        Hölzle Messtechnik GmbH        Tel. 0761 / 45 67 89-0
        Am Mühlbach 14                 Fax 0761 / 45 67 89-99
        79114 Freiburg                 Mobil 0171 2345678
        USt-IdNr. DE 123456789         a.hoelzle@hoelzle-messtechnik.de
        """,
        {
            "fullName": "Annegret Hölzle",
            "title": "Geschäftsführerin",
            "company": "Hölzle Messtechnik GmbH",
            "phones": ["+497614567890", "+491712345678"],
            "emails": ["a.hoelzle@hoelzle-messtechnik.de"],
            "address": "Am Mühlbach 14, 79114 Freiburg",
        },
    ),
    "French, with the family name in capitals": (
        """
        ##Atelier Brume

        #Maëlys KERGOAT
        Responsable commerciale

        06 12 34 56 78
        maelys@atelier-brume.fr
        12, rue des Tanneurs - 44000 Nantes
        SIRET 123 456 789 00012
        """,
        {
            "fullName": "Maëlys KERGOAT",
            "title": "Responsable commerciale",
            "company": "Atelier Brume",
            "phones": ["+33612345678"],
            "emails": ["maelys@atelier-brume.fr"],
            "address": "12, rue des Tanneurs - 44000 Nantes",
        },
    ),
    "Spanish, with two family names": (
        """
        #Itziar Etxeberria Olano
        Directora Financiera

        Conservas Arrain, S.L.
        C/ Mayor, 27, 2º B
        48001 Bilbao (Bizkaia)
        Tel./Fax: 944 12 34 56
        www.arrain.es
        """,
        {
            "fullName": "Itziar Etxeberria Olano",
            "title": "Directora Financiera",
            "company": "Conservas Arrain, S.L.",
            "phones": ["+34944123456"],
            "address": "C/ Mayor, 27, 2º B, 48001 Bilbao (Bizkaia)",
            "website": "www.arrain.es",
        },
    ),
    "Brazilian, with a postal code shaped like a phone number": (
        """
        ##Veredas
        Engenharia

        #Thaís Monteiro da Rocha
        Engenheira Civil

        (11) 98765-4321 | thais@veredas.com.br
        Av. Paulista, 1000 - Bela Vista
        CEP 01310-100 São Paulo - SP
        """,
        {
            "fullName": "Thaís Monteiro da Rocha",
            "title": "Engenheira Civil",
            "company": "Veredas Engenharia",
            "phones": ["+5511987654321"],
            "emails": ["thais@veredas.com.br"],
            "address": "Av. Paulista, 1000 - Bela Vista, CEP 01310-100 São Paulo - SP",
        },
    ),
    "Indian, with the person in a corner": (
        """
        Raghavendra K. Bhat                     Mob: 98450 12345, 98860 54321
        Proprietor

              ##SRI DURGA TRADERS
              Dealers in: Pipes, Fittings and Sanitary Ware

              No. 42, 3rd Cross, Gandhi Nagar,
              Bengaluru - 560 009, India
              GSTIN: 29ABCDE1234F1Z5
              E-mail : sridurga42@gmail.com
        """,
        {
            "fullName": "Raghavendra K. Bhat",
            "title": "Proprietor",
            "company": "SRI DURGA TRADERS",
            "phones": ["+919845012345", "+919886054321"],
            "emails": ["sridurga42@gmail.com"],
            "address": "No. 42, 3rd Cross, Gandhi Nagar, Bengaluru - 560 009, India",
        },
    ),
    "Japanese, with the title above the name": (
        """
        #株式会社みなと製作所

        営業部 課長
        ##山田 花子

        〒100-0005 東京都千代田区丸の内1-2-3
        TEL 03-1234-5678 FAX 03-1234-5679
        E-mail：h.yamada@minato-ss.co.jp
        """,
        {
            "fullName": "山田 花子",
            "title": "課長",
            "company": "株式会社みなと製作所",
            "phones": ["+81312345678"],
            "emails": ["h.yamada@minato-ss.co.jp"],
            "address": "〒100-0005 東京都千代田区丸の内1-2-3",
        },
    ),
    "Chinese, with the title in the name's line": (
        """
        #深圳市远帆科技有限公司

        #陈思远 销售经理

        地址：深圳市南山区科苑路15号8楼
        手机：138 0013 8000
        传真：0755-86001234
        邮箱：chensy@yuanfan.cn
        """,
        {
            "fullName": "陈思远",
            "title": "销售经理",
            "company": "深圳市远帆科技有限公司",
            "phones": ["+8613800138000"],
            "emails": ["chensy@yuanfan.cn"],
            "address": "深圳市南山区科苑路15号8楼",
        },
    ),
    "a company with no person": (
        """
        ##Blue Heron
        Fresh bread every morning

        27 Wharf Road, Whitby YO21 3PU
        01947 601234
        hello@blueheron.co.uk
        Open Mon-Sat 7.30 - 16.00
        """,
        {
            "company": "Blue Heron",
            "phones": ["+441947601234"],
            "emails": ["hello@blueheron.co.uk"],
            "address": "27 Wharf Road, Whitby YO21 3PU",
        },
    ),
    "a company named after its founder": (
        """
        ##Peter Lang Plumbing
        Licensed and insured

        +1 617 555 0164
        peterlangplumbing.com
        """,
        {
            "company": "Peter Lang Plumbing",
            "phones": ["+16175550164"],
            "website": "peterlangplumbing.com",
        },
    ),
    "a freelancer with a mail provider's address": (
        """
        ##oyelaran adewusi
        illustrator

        +234 802 123 4567
        oyelaran.draws@gmail.com
        @oyelaran.art
        """,
        {
            "fullName": "oyelaran adewusi",
            "title": "illustrator",
            "phones": ["+2348021234567"],
            "emails": ["oyelaran.draws@gmail.com"],
        },
    ),
    "vertical, with the name and the logo on two lines each": (
        """
        #NORTH
        #PIER


        ##SIGRÚN
        ##ELDJÁRN
        Creative Director

        +354 551 2345
        sigrun@northpier.is
        northpier.is
        """,
        {
            "fullName": "SIGRÚN ELDJÁRN",
            "title": "Creative Director",
            "company": "NORTH PIER",
            "phones": ["+3545512345"],
            "emails": ["sigrun@northpier.is"],
            "website": "northpier.is",
        },
    ),
    "single-letter labels in a column of their own": (
        """
        #Lachlan Pryor, CPA              ##Tallow & Finch
        Partner

        T    02 9374 4000                Level 9, 48 Pirrama Road
        F    02 9374 4001                Pyrmont NSW 2009
        M    0412 345 678                ABN 51 824 753 556
        E    lp@tallowfinch.com.au
        """,
        {
            "fullName": "Lachlan Pryor",
            "title": "Partner",
            "company": "Tallow & Finch",
            "phones": ["+61293744000", "+61412345678"],
            "emails": ["lp@tallowfinch.com.au"],
            "address": "Level 9, 48 Pirrama Road, Pyrmont NSW 2009",
        },
    ),
    "everything in lines with separators": (
        """
        #Odile Tremblay | Mortgage Broker
        Lakeshore Financial Group

        55 King Street West • Toronto, ON • M5K 1A1
        416 555 0148 tel • 416 555 0149 fax • lakeshorefg.ca
        """,
        {
            "fullName": "Odile Tremblay",
            "title": "Mortgage Broker",
            "company": "Lakeshore Financial Group",
            "phones": ["+14165550148"],
            "address": "55 King Street West, Toronto, ON, M5K 1A1",
            "website": "lakeshorefg.ca",
        },
    ),
    "a title on two lines": (
        """
        #Prof. Wanjiru Gathoni
        Dean, Faculty of Science and
        Applied Technology

        #Rift Valley Institute of Design

        P.O. Box 30197-00100
        Nairobi, Kenya
        0712 123456
        """,
        {
            "fullName": "Wanjiru Gathoni",
            "title": "Dean, Faculty of Science and Applied Technology",
            "company": "Rift Valley Institute of Design",
            "phones": ["+254712123456"],
            "address": "P.O. Box 30197-00100, Nairobi, Kenya",
        },
    ),
    "a title that no list knows": (
        """
        ##kestrel

        #Jelle van der Meulen
        Scrum Wrangler

        06-12345678
        jelle@kestrel.io
        Keizersgracht 210
        1016 DX Amsterdam
        """,
        {
            "fullName": "Jelle van der Meulen",
            "title": "Scrum Wrangler",
            "company": "kestrel",
            "phones": ["+31612345678"],
            "emails": ["jelle@kestrel.io"],
            "address": "Keizersgracht 210, 1016 DX Amsterdam",
        },
    ),
    "the company directly under the name": (
        """
        #Gianmarco Bellandi
        Officine Bellandi S.r.l.

        Via dei Mille, 8 - 50131 Firenze (FI)
        Tel. 055 1234567 - Cell. 347 1234567
        P.IVA 01234567890
        """,
        {
            "fullName": "Gianmarco Bellandi",
            "company": "Officine Bellandi S.r.l.",
            "phones": ["+390551234567", "+393471234567"],
            "address": "Via dei Mille, 8 - 50131 Firenze (FI)",
        },
    ),
    "Malaysian, with a registration number after the company": (
        """
        #SINAR LAUT SDN. BHD. (123456-X)
        Lot 7, Jalan Perusahaan 2,
        Taman Industri Selesa,
        43300 Seri Kembangan, Selangor, Malaysia.

        #Norhayati binti Zulkifli
        Sales Executive
        H/P: 012-345 6789
        """,
        {
            "fullName": "Norhayati binti Zulkifli",
            "title": "Sales Executive",
            "company": "SINAR LAUT SDN. BHD.",
            "phones": ["+60123456789"],
            "address": "Lot 7, Jalan Perusahaan 2, Taman Industri Selesa, "
            "43300 Seri Kembangan, Selangor, Malaysia.",
        },
    ),
    "Turkish, with the company known from its domain": (
        """
        ##Yelken                        #Gökçe Özdemir
                                        Satış Müdürü

        Bağdat Cad. No:112/4            T: +90 (216) 345 67 89
        Kadıköy / İstanbul              F: +90 (216) 345 67 90
                                        gokce.ozdemir@yelken.com.tr
        """,
        {
            "fullName": "Gökçe Özdemir",
            "title": "Satış Müdürü",
            "company": "Yelken",
            "phones": ["+902163456789"],
            "emails": ["gokce.ozdemir@yelken.com.tr"],
            "address": "Bağdat Cad. No:112/4, Kadıköy / İstanbul",
        },
    ),
    "Polish, with the name and title in one line": (
        """
        #Drewmar Sp. z o.o.

        Przemysław Wójcicki - Kierownik projektu
        tel. kom. 512 345 678
        ul. Leśna 5, 61-001 Poznań
        NIP 778-123-45-67
        https://www.drewmar.pl/
        """,
        {
            "fullName": "Przemysław Wójcicki",
            "title": "Kierownik projektu",
            "company": "Drewmar Sp. z o.o.",
            "phones": ["+48512345678"],
            "address": "ul. Leśna 5, 61-001 Poznań",
            "website": "https://www.drewmar.pl",
        },
    ),
    "letter-spaced capitals": (
        """
        ##H A L C Y O N

        #M I R A  S O L B E R G
        A R T  D I R E C T O R

        +47 406 12 345
        mira@halcyon.no
        """,
        {
            "fullName": "MIRA SOLBERG",
            "title": "ART DIRECTOR",
            "company": "HALCYON",
            "phones": ["+4740612345"],
            "emails": ["mira@halcyon.no"],
        },
    ),
    "labels above their values": (
        """
        #Khalid Al Mansoori
        Co-Founder & CEO at Dune Freight LLC

        Phone                       Address
        +971 4 234 5678             Office 1204, Marina Tower
        Fax                         Dubai, UAE
        +971 4 234 5679
        """,
        {
            "fullName": "Khalid Al Mansoori",
            "title": "Co-Founder & CEO",
            "company": "Dune Freight LLC",
            "phones": ["+97142345678"],
            "address": "Office 1204, Marina Tower, Dubai, UAE",
        },
    ),
    "a shop with a list of services": (
        """
        ##Golden Comb
        #Hair Salon

        Cuts • Colour • Extensions
        Bridal Styling

        Call +27 21 123 4567
        facebook.com/goldencomb
        www.goldencomb.co.za
        """,
        {
            "company": "Golden Comb Hair Salon",
            "phones": ["+27211234567"],
            "website": "www.goldencomb.co.za",
        },
    ),
    "an acronym as the domain": (
        """
        #Svensk Bro Konsult AB

        #Ylva Åkerström
        Projektledare

        Storgatan 18
        411 38 Göteborg
        070-123 45 67
        ylva.akerstrom@sbk.se
        """,
        {
            "fullName": "Ylva Åkerström",
            "title": "Projektledare",
            "company": "Svensk Bro Konsult AB",
            "phones": ["+46701234567"],
            "emails": ["ylva.akerstrom@sbk.se"],
            "address": "Storgatan 18, 411 38 Göteborg",
        },
    ),
}
