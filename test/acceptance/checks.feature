Feature: Acceptance checks

  Scenario: 1. Empty start
    Then Start shows "No projects yet" and no Continue card

  Scenario: 2. Calibration
    Given a new project
    When I import a PDF of 3 pages
    Then 3 sheets appear, each badged "No scale"

  Scenario: 3. Length
    Given a sheet calibrated so that 200 px is 10 ft
    When I draw a Length through 300,400 700,400
    Then it reads "20.00 LF"
    And the takeoff row for "Length 1" shows "20.00"

  Scenario: 4. Area
    Given a sheet calibrated so that 200 px is 10 ft
    When I draw an Area through 450,400 550,400 550,500 450,500
    Then it reads "25.00 SF"
    And the takeoff row for "Area 1" shows "25.00"

  Scenario: 5. Count
    Given an uncalibrated sheet
    When I make "Outlet" the active Count item
    And I tap 400,400 600,400 800,400 1000,400 1200,400 1400,400 1600,400
    Then it reads "7 EA"
    And the takeoff row for "Outlet" shows "7 EA"

  Scenario: 6. Waste
    Given an item measured at 100 SF
    When I give "Area 1" a waste of 10% and a unit cost of 2.00
    Then the takeoff row for "Area 1" shows "110.00 SF"
    And the takeoff row for "Area 1" shows "$220.00"

  Scenario: 7. Bid build
    Given an item measured at 100 SF
    And I give "Area 1" a waste of 0% and a unit cost of 10.00
    When I set contingency 0%, overhead 0% and profit 0%
    Then the final total is "$1,000.00"
    When I set contingency 5%, overhead 10% and profit 10%
    Then the final total is "$1,270.50"

  Scenario: 8. Bid check
    Given a new project
    And I import a PDF of 1 page
    And an item "Paint walls" in Paint
    Then the Bid tab lists 2 warnings
    And the warning with "no unit cost" opens the item "Paint walls"
    And the warning with "no scale" opens the sheet "A-101"

  Scenario: 9. Editing points
    Given a sheet calibrated so that 200 px is 10 ft
    When I draw a Length through 400,400 700,400 1000,400
    Then it reads "30.00 LF"
    When I drag the vertex at 700,400 to 700,800
    Then it reads "50.00 LF"
    When I delete that vertex
    Then it reads "30.00 LF"

  Scenario: 10. Export
    Given an item measured at 100 SF
    And I give "Area 1" a waste of 10% and a unit cost of 2.00
    When I export the CSV
    Then the shared file holds
      | trade   | name   | unit | measured | waste % | quantity | unit cost | extended |
      | General | Area 1 | SF   | 100      | 10      | 110      | 2.00      | 220.00   |

  Scenario: 11. Recent work
    Given a new project
    And I import a PDF of 3 pages
    And I open sheet 2
    And I make "Outlet" the active Count item
    And I tap 400,400 800,400
    When I close and reopen the app
    Then Continue opens the sheet that has a marker at 800,400
    And the takeoff row for "Outlet" shows "2 EA"

  Scenario: 12. Search
    Given a new project
    And these items
      | name          | trade    |
      | Paint trim    | Paint    |
      | Prime TRIM    | Paint    |
      | Paint walls   | Paint    |
      | Tile trim     | Flooring |
      | Vinyl plank   | Flooring |
      | Trim clean-up | General  |
      | Permit        | General  |
      | Dumpster      | General  |
      | Supervision   | General  |
      | Site fence    | General  |
    When I search for "trim"
    Then only "Tile trim, Paint trim, Prime TRIM, Trim clean-up" are shown
    When I filter by Paint
    Then only "Paint trim, Prime TRIM" are shown
